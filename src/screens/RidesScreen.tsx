import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../components/ui';
import { RideList } from '../features/rides/RideList';
import { colors } from '../theme';

export function RidesScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar surface="navy" />
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <RideList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBarBackdrop: { backgroundColor: colors.navy },
});
