/** A stable partition: the items that satisfy `isMatch`, then the others. */
export function listMatchesFirst<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  return [...items.filter(isMatch), ...items.filter((item) => !isMatch(item))];
}
