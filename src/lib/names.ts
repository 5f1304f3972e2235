import { format } from 'date-fns/format';
import { z } from 'zod';

import type { Activity, ActivityType } from '../types/activity';
import { getDefaultPeriodName, listVisiblePeriods } from './periods';

const MAX_SUGGESTION_COUNT = 8;
const COMMON_PERIOD_NAMES = ['Warm-up', 'Cool-down'];

/** Trims the text, then allows at most `maxLength` code points. */
export function buildTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}

export function buildNameSchema(maxLength: number) {
  return buildTextSchema(maxLength).min(1, 'Enter a name.');
}

export const activityNameSchema = buildNameSchema(60);
export const periodNameSchema = buildNameSchema(60);

/** For example "Saturday training". */
export function suggestActivityName(type: ActivityType, now: number): string {
  return `${format(now, 'EEEE')} ${type}`;
}

/** The names that the user gave most recently, then common ones. `activities` is newest first. */
export function suggestPeriodNames(activities: Activity[]): string[] {
  const names = new Set<string>();
  for (const { periods } of activities) {
    if (names.size >= MAX_SUGGESTION_COUNT) break;
    for (const { index, name } of listVisiblePeriods(periods)) {
      if (name !== getDefaultPeriodName(index)) names.add(name);
    }
  }
  return [...new Set([...names, ...COMMON_PERIOD_NAMES])].slice(0, MAX_SUGGESTION_COUNT);
}
