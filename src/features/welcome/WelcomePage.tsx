import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, FormScrollView, Typography, type FormScrollViewHandle } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

interface WelcomePageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
  /** Scrolls to the end, where the page's form shows its error. */
  hasError?: boolean;
}

/** Below this window width the display size would break a title over three lines. */
const DISPLAY_TITLE_MIN_WIDTH = 360;
const ILLUSTRATION_MIN_HEIGHT = 96;

export function WelcomePage({
  illustration,
  title,
  message,
  children,
  hasError = false,
}: WelcomePageProps): ReactElement {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<FormScrollViewHandle>(null);

  useEffect(() => {
    if (hasError) {
      scrollRef.current?.scrollToEnd();
    }
  }, [hasError]);

  return (
    <FormScrollView ref={scrollRef} indicatorStyle="white" contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>{illustration}</View>
      </View>
      <Column gap="sm">
        <Typography
          variant={width < DISPLAY_TITLE_MIN_WIDTH ? 'title' : 'display'}
          color="white"
          role="heading"
        >
          {title}
        </Typography>
        <Typography color="primaryOnNavy">{message}</Typography>
      </Column>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.sm },
  illustration: {
    flexGrow: 1,
    minHeight: ILLUSTRATION_MIN_HEIGHT,
    borderRadius: radii.hero,
    backgroundColor: colors.navyRaised,
    overflow: 'hidden',
  },
});
