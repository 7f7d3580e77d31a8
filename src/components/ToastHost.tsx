import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { colors, motion, radii, sizes, spacing } from '../theme';
import { Icon, Row, Typography } from './ui';

function renderToast({ message, type }: { message: ReactNode; type?: string }): ReactElement {
  const isError = type === 'danger';
  return (
    <Row gap="sm" role="alert" testID="toast" style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="white" />
      <Typography variant="label" color="white">
        {message}
      </Typography>
    </Row>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ToastProvider
      offsetTop={top + spacing.xs}
      offsetBottom={bottom + sizes.tabBar + spacing.gutter}
      animationDuration={useReducedMotion() ? 0 : motion.pressMs}
      swipeEnabled={false}
      renderToast={renderToast}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.dangerText },
});
