/** "1 period", "4 periods". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty details with a middle dot. A line never breaks between a number and its unit. */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details
    .filter(Boolean)
    .join(' · ')
    .replace(/(\d) (?=[a-z])/g, '$1\u00a0');
}
