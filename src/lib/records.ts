export function indexBy<Item>(items: Item[], getKey: (item: Item) => string): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [getKey(item), item]));
}

export function omitKey<Value>(
  record: Record<string, Value>,
  key: string | number,
): Record<string, Value> {
  const copy = { ...record };
  delete copy[key];
  return copy;
}

export function pickFields<Entity>(
  entity: Entity,
  fields: readonly (keyof Entity)[],
): Partial<Entity> {
  return Object.fromEntries(fields.map((field) => [field, entity[field]])) as Partial<Entity>;
}
