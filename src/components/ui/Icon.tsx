import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, sizes, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
