import type { Metric } from '../types/metric';
import type { DisplayFormat } from '../types/settings';
import { formatNumber } from './numbers';

/** `workRate` is `Totals.metresPerMinute`. */
export type Quantity = Metric | 'workRate';

interface Unit {
  symbol: string;
  /** The size of one unit in the quantity's stored unit. */
  factor: number;
}

const METRES_PER_YARD = 0.9144;
const METRES_PER_SECOND_PER_MPH = 0.44704;

const METRIC_UNITS: Record<Quantity, Unit> = {
  speed: { symbol: 'm/s', factor: 1 },
  distance: { symbol: 'm', factor: 1 },
  highSpeedDistance: { symbol: 'm', factor: 1 },
  workRate: { symbol: 'm/min', factor: 1 },
  heartRate: { symbol: 'bpm', factor: 1 },
  playerLoad: { symbol: '', factor: 1 },
  accelerations: { symbol: '', factor: 1 },
};

const UNITS: Record<DisplayFormat['units'], Record<Quantity, Unit>> = {
  metric: METRIC_UNITS,
  imperial: {
    ...METRIC_UNITS,
    speed: { symbol: 'mph', factor: METRES_PER_SECOND_PER_MPH },
    distance: { symbol: 'yd', factor: METRES_PER_YARD },
    highSpeedDistance: { symbol: 'yd', factor: METRES_PER_YARD },
    workRate: { symbol: 'yd/min', factor: METRES_PER_YARD },
  },
};

/** Empty for a quantity without a unit. */
export function getUnitSymbol(quantity: Quantity, { units }: DisplayFormat): string {
  return UNITS[units][quantity].symbol;
}

export function convertFromSi(
  quantity: Quantity,
  siValue: number,
  { units }: DisplayFormat,
): number {
  return siValue / UNITS[units][quantity].factor;
}

export function convertToSi(
  quantity: Quantity,
  displayValue: number,
  { units }: DisplayFormat,
): number {
  return displayValue * UNITS[units][quantity].factor;
}

function getFractionDigits(quantity: Quantity): number {
  return quantity === 'speed' ? 1 : 0;
}

/** The smallest displayed increment, in SI units. */
export function getDisplayStep(quantity: Quantity, format: DisplayFormat): number {
  return convertToSi(quantity, 10 ** -getFractionDigits(quantity), format);
}

/** The number without its unit; a dash for null. */
export function formatValue(
  quantity: Quantity,
  siValue: number | null,
  format: DisplayFormat,
): string {
  const displayValue = siValue === null ? null : convertFromSi(quantity, siValue, format);
  return formatNumber(displayValue, getFractionDigits(quantity), format.locale);
}

/** The number with its unit; a dash for null. */
export function formatQuantity(
  quantity: Quantity,
  siValue: number | null,
  format: DisplayFormat,
): string {
  const symbol = siValue === null ? '' : getUnitSymbol(quantity, format);
  return `${formatValue(quantity, siValue, format)} ${symbol}`.trimEnd();
}
