import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import type { Activity } from '../../types/activity';

/** Leaves room for a date, a suffix and an extension within the 255-byte limit of a file name. */
const MAX_BASE_NAME_BYTES = 200;
const WINDOWS_RESERVED_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])$/i;
const FALLBACK_BASE_NAME = 'Unnamed';

/** Measures the decomposed form, which Apple's file APIs use. */
function truncateBaseName(baseName: string): string {
  const codePoints = [...baseName];
  while (strToU8(codePoints.join('').normalize('NFD')).length > MAX_BASE_NAME_BYTES) {
    codePoints.pop();
  }
  return codePoints.join('');
}

/** A file name without extension: the letters and digits of `name`, in any script, and hyphens. */
export function buildBaseName(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  if (!words) return FALLBACK_BASE_NAME;

  const baseName = truncateBaseName(words.join('-'));
  return WINDOWS_RESERVED_NAME.test(baseName) ? `${baseName}_` : baseName;
}

/** The date in the phone's time zone. */
export function formatLocalDate(timestamp: number): string {
  return format(timestamp, 'yyyy-MM-dd');
}

export function buildActivityBaseName({ startedAt, name }: Activity): string {
  return `${formatLocalDate(startedAt)}-${buildBaseName(name)}`;
}

/** Equal for names that a file system or a spreadsheet lookup treats as the same. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFD');
}

/**
 * Returns a function to call once for each of `names`. It numbers a repeated name from 2,
 * skipping any result that is itself in `names`.
 */
export function createNameDeduplicator(
  names: string[],
  appendNumber: (name: string, sequenceNumber: number) => string,
): (name: string) => string {
  const reservedKeys = new Set(names.map(getComparisonKey));
  const seenKeys = new Set<string>();

  return function deduplicateName(name) {
    const isRepeated = seenKeys.has(getComparisonKey(name));
    seenKeys.add(getComparisonKey(name));
    if (!isRepeated) return name;

    let sequenceNumber = 2;
    while (reservedKeys.has(getComparisonKey(appendNumber(name, sequenceNumber)))) {
      sequenceNumber += 1;
    }
    const numberedName = appendNumber(name, sequenceNumber);
    reservedKeys.add(getComparisonKey(numberedName));
    return numberedName;
  };
}
