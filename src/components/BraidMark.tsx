import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

interface BraidMarkProps {
  size?: number;
  shape?: 'tile' | 'circle';
}

const CHEVRONS = [
  { top: 14, opacity: 1 },
  { top: 22.5, opacity: 0.75 },
  { top: 31, opacity: 0.5 },
];

export function BraidMark({ size = 52, shape = 'tile' }: BraidMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 52 52" aria-hidden>
      <Rect width={52} height={52} rx={shape === 'tile' ? 15 : 26} fill={colors.primary} />
      {CHEVRONS.map(({ top, opacity }) => (
        <Path
          key={top}
          d={`M16.5 ${top} l9.5 7.5 l9.5 -7.5`}
          fill="none"
          stroke={colors.onPrimary}
          strokeOpacity={opacity}
          strokeWidth={4.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
