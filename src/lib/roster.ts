import type { Athlete } from '../types/athlete';

const collator = new Intl.Collator(undefined, { sensitivity: 'base' });

/** Letters with a stroke or ligature, which Unicode does not decompose into a base and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** By jersey number, then by name. Athletes without a number come last. */
function compareAthletes(first: Athlete, second: Athlete): number {
  if (first.jerseyNumber === second.jerseyNumber) return collator.compare(first.name, second.name);
  return (first.jerseyNumber ?? Infinity) - (second.jerseyNumber ?? Infinity);
}

export function listRoster(athletesById: Record<string, Athlete>): Athlete[] {
  return Object.values(athletesById)
    .filter((athlete) => athlete.deletedAt === null)
    .sort(compareAthletes);
}

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Matches every word of `query` against name, jersey number and position, ignoring case and accents. */
export function searchAthletes(athletes: Athlete[], query: string): Athlete[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return athletes;

  return athletes.filter(({ name, jerseyNumber, position }) => {
    const text = normalizeSearchText(`${name} ${jerseyNumber ?? ''} ${position ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
