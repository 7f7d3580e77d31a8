import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, sizes, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

/** An icon inside the rings of the unit's distance sensor. */
export function SymbolIllustration({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const accent = colors[tones[tone].icon];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 148 148" style={StyleSheet.absoluteFill}>
        <Circle cx={74} cy={74} r={68} fill="none" stroke={accent} strokeOpacity={0.12} />
        <Circle cx={74} cy={74} r={54} fill={colors[tones[tone].background]} />
        <Circle cx={74} cy={74} r={36} fill={colors.card} stroke={accent} strokeOpacity={0.2} />
        <Circle cx={122} cy={26} r={4} fill={accent} fillOpacity={0.5} />
        <Circle cx={12} cy={102} r={3} fill={accent} fillOpacity={0.3} />
      </Svg>
      <View>
        <Icon name={icon} color={tones[tone].icon} size={sizes.iconBadge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
