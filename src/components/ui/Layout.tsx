import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  canWrap = false,
  style,
  ...layoutProps
}: LayoutProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      {...layoutProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
