import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, FormScrollView, Typography, type FormScrollViewHandle } from '../../components/ui';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors, radii, spacing } from '../../theme';

interface WelcomePageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
  /** Scrolls to the end, where the page's form shows its error. */
  hasError?: boolean;
}

const ILLUSTRATION_MIN_HEIGHT = 96;

export function WelcomePage({
  illustration,
  title,
  message,
  children,
  hasError = false,
}: WelcomePageProps): ReactElement {
  const isNarrow = useIsNarrow();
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
        <Typography variant={isNarrow ? 'title' : 'display'} color="white" role="heading">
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
