import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

export function IconBadge({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon name={icon} color={tones[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.iconBadge,
    height: sizes.iconBadge,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
