import { z } from 'zod';

import { targetSchema } from '../types/target';
import type { DisplayFormat } from '../types/settings';
import { parseNumberInput } from './numbers';
import { convertToSi, formatQuantity } from './units';

const MAX_TARGET_VALUE = 1_000_000;
const MIN_THRESHOLD_MS = 1.5;
const MAX_THRESHOLD_MS = 12;

function buildNumberSchema(locale: string) {
  return z.string().transform((text, context) => {
    const result = parseNumberInput(text, locale);
    if (result.ok) return result.value;
    context.addIssue(result.code === 'missing' ? 'Enter a value.' : 'That isn’t a number.');
    return z.NEVER;
  });
}

/** Reads `value` in the display units and outputs it in SI units. */
export function buildTargetFormSchema(format: DisplayFormat) {
  const rangeSchema = z
    .number()
    .min(0, 'A target can’t be negative.')
    .max(MAX_TARGET_VALUE, 'That value is too large.');
  return targetSchema
    .pick({ metric: true, direction: true })
    .extend({ value: buildNumberSchema(format.locale).pipe(rangeSchema) })
    .transform((target) => ({
      ...target,
      value: convertToSi(target.metric, Math.abs(target.value), format),
    }));
}

/** Outputs m/s rounded to the 0.01 m/s that a device accepts. */
export function buildThresholdFormSchema(format: DisplayFormat) {
  const [minimum, maximum] = [MIN_THRESHOLD_MS, MAX_THRESHOLD_MS].map((speedMs) =>
    formatQuantity('speed', speedMs, format),
  );
  const message = `Use a speed between ${minimum} and ${maximum}.`;
  return z.object({
    threshold: buildNumberSchema(format.locale)
      .transform((value) => Math.round(convertToSi('speed', value, format) * 100) / 100)
      .pipe(z.number().min(MIN_THRESHOLD_MS, message).max(MAX_THRESHOLD_MS, message)),
  });
}
