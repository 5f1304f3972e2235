import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '../../theme/themeContext';

export function Logo({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={palette.hero} />
      <Circle cx={50} cy={50} r={24} fill="none" stroke={palette.heroText} strokeWidth={7} />
      <Path
        d="M12 50H38L45 37L55 63L62 50H88"
        fill="none"
        stroke={palette.heroHighlight}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
