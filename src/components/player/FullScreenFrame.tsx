import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme';

interface FullScreenFrameProps {
  onClose: () => void;
  children: ReactNode;
}

/** The app is locked to portrait, so the frame rotates its content to landscape. */
export function FullScreenFrame({ onClose, children }: FullScreenFrameProps): ReactElement {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const width = window.width - insets.left - insets.right;
  const height = window.height - 2 * Math.max(insets.top, insets.bottom);
  const contentStyle: ViewStyle =
    height > width
      ? { width: height, height: width, transform: [{ rotate: '90deg' }] }
      : { width, height };

  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <View onAccessibilityEscape={onClose} style={contentStyle}>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.black,
  },
});
