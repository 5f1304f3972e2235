import { formatValue, getUnitSymbol, type Quantity } from '../../lib/units';
import type { DisplayFormat } from '../../types/settings';

/** An entry for `StatStrip`. */
export function buildQuantityStat(
  label: string,
  quantity: Quantity,
  siValue: number | null,
  format: DisplayFormat,
) {
  return {
    label,
    value: formatValue(quantity, siValue, format),
    unit: getUnitSymbol(quantity, format),
  };
}
