import type { Result } from '../types/result';

export const MISSING_VALUE_TEXT = '—';

// Constructing an Intl.NumberFormat costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number | null, fractionDigits: number, locale: string): string {
  if (value === null) return MISSING_VALUE_TEXT;

  const cacheKey = `${locale}/${fractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

function usesDecimalComma(locale: string): boolean {
  return formatNumber(0.5, 1, locale).includes(',');
}

/** The initial text of a numeric field: at most two decimals and no grouping. */
export function formatNumberInput(value: number, locale: string): string {
  const text = String(Math.round(value * 100) / 100);
  return usesDecimalComma(locale) ? text.replace('.', ',') : text;
}

/** Converts the full-width and Arabic-Indic digits of some keyboards to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}

/**
 * Accepts a decimal point or a decimal comma in any locale. The locale's group separator followed
 * by groups of three digits is read as grouping: "3,000" is 3000 in English and 3 in German.
 */
export function parseNumberInput(
  text: string,
  locale: string,
): Result<'missing' | 'not-a-number', { value: number }> {
  const compactText = normalizeDigits(text)
    .trim()
    .replace(/[\s'’](?=\d{3}(\D|$))/g, '')
    .replace(/^[−–]/, '-');
  if (compactText === '') return { ok: false, code: 'missing' };

  const [groupSeparator, groupedPattern] = usesDecimalComma(locale)
    ? ['.', /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/]
    : [',', /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/];
  const ungroupedText = groupedPattern.test(compactText)
    ? compactText.replaceAll(groupSeparator, '')
    : compactText;
  const decimalText = ungroupedText.replace(',', '.');

  const value = Number(decimalText);
  const isDecimal = /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimalText) && Number.isFinite(value);
  return isDecimal ? { ok: true, value } : { ok: false, code: 'not-a-number' };
}
