import { useDisplayFormat } from '../../hooks/useSettings';
import { formatValue, getUnitSymbol, type Quantity } from '../../lib/units';
import { Figure, type FigureProps } from '../ui/Figure';

interface QuantityFigureProps extends Pick<FigureProps, 'variant' | 'color'> {
  quantity: Quantity;
  /** In SI units. */
  value: number | null;
}

export function QuantityFigure({ quantity, value, ...figureProps }: QuantityFigureProps) {
  const format = useDisplayFormat();
  return (
    <Figure
      value={formatValue(quantity, value, format)}
      unit={getUnitSymbol(quantity, format)}
      {...figureProps}
    />
  );
}
