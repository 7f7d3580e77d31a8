import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, fonts, typeScale, type ColorName } from '../../theme';

type Variant = keyof typeof typeScale;

export interface TypographyProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  /** Defaults to medium for `display`, `title` and `heading`. */
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures, for measurements. */
  isNumeric?: boolean;
}

const MEDIUM_VARIANTS: Variant[] = ['display', 'title', 'heading'];
/** Text that is large already grows less with the system font size, as on iOS and Android 14. */
const MAX_FONT_SCALE: Partial<Record<Variant, number>> = { display: 1.4, title: 1.7 };

export function Typography({
  variant = 'body',
  color = 'text',
  weight = MEDIUM_VARIANTS.includes(variant) ? 'medium' : 'regular',
  align,
  isNumeric = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...textProps}
      style={[
        typeScale[variant],
        { color: colors[color], fontFamily: fonts[weight], textAlign: align, flexShrink: 1 },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
