import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { FormScrollView } from './FormScrollView';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenLayoutProps extends TitleBarProps {
  /** False when `children` is a list that scrolls by itself; give it `useContentPadding()`. */
  isScrollable?: boolean;
  /** Buttons that stay visible above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The padding of a screen's scrolling content. A tab bar or footer covers the home bar itself. */
export function useContentPadding(hasBottomBar = false): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter + (hasBottomBar ? 0 : bottom),
  };
}

export function Screen({
  isScrollable = true,
  footer,
  children,
  ...titleBarProps
}: ScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const contentPadding = useContentPadding(titleBarProps.isTab || hasFooter);
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar surface="light" />
      <TitleBar {...titleBarProps} />
      {isScrollable ? (
        <FormScrollView contentContainerStyle={[styles.content, contentPadding]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
});
