import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../theme';
import { mapSizes } from '../../theme/map';
import { Icon, Touchable, type IconName } from '../ui';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function MapButton({ icon, label, onPress }: MapButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[floatingStyles.surface, styles.outline]}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

export const floatingStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    width: mapSizes.control,
    height: mapSizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
