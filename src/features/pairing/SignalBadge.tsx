import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { SignalStrength } from '../../domain/devices';
import { colors, radii, sizes } from '../../theme';

const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { weak: 1, fair: 2, strong: 3 };
const BAR_HEIGHTS = [7, 12, 18];

/** Decorative: the text beside it names the strength. */
export function SignalBadge({ strength }: { strength: SignalStrength | null }): ReactElement {
  const filledBarCount = strength ? FILLED_BAR_COUNTS[strength] : 0;
  return (
    <Svg aria-hidden viewBox="0 0 36 36" width={sizes.iconBadge} height={sizes.iconBadge}>
      <Rect width={36} height={36} rx={radii.control} fill={colors.primaryTint} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={9 + index * 7}
          y={27 - height}
          width={4}
          height={height}
          rx={1.5}
          fill={index < filledBarCount ? colors.primary : colors.primaryPale}
        />
      ))}
    </Svg>
  );
}
