import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewToken,
} from 'react-native';
import Onboarding from 'react-native-onboarding-swiper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, FocusedStatusBar, Row } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

interface WelcomePagerProps {
  pages: ReactElement[];
  /** Replaces "Next" on the last page. */
  finalActions: ReactNode;
}

/** The swiper pages and colours the background; its own page layout and buttons are replaced. */
export function WelcomePager({ pages, finalActions }: WelcomePagerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const swiperRef = useRef<Onboarding>(null);
  const scrollTargetRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState<number>();

  const handleSwipe = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const index = viewableItems[0]?.index;
    // A page that the scroll of "Next" only passes does not become the current one.
    if (typeof index === 'number' && index >= scrollTargetRef.current) {
      scrollTargetRef.current = 0;
      setPageIndex(index);
    }
  }, []);

  function showNextPage(): void {
    scrollTargetRef.current = pageIndex + 1;
    swiperRef.current?.goToPage(pageIndex + 1, !isMotionReduced);
    setPageIndex(pageIndex + 1);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.pager, { paddingTop: insets.top }]}>
      <FocusedStatusBar surface="navy" />
      <Column isFlexible onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}>
        <Onboarding
          ref={swiperRef}
          pages={pages.map((image) => ({
            image,
            title: '',
            subtitle: '',
            backgroundColor: colors.navy,
          }))}
          showPagination={false}
          controlStatusBar={false}
          flatlistProps={{
            initialNumToRender: pages.length,
            keyboardShouldPersistTaps: 'handled',
            onScrollBeginDrag: () => (scrollTargetRef.current = 0),
            onViewableItemsChanged: handleSwipe,
            renderItem: ({ item, index }) => (
              <View
                collapsable={false}
                aria-hidden={index !== pageIndex}
                style={{ width, height: pageHeight }}
              >
                {item.image}
              </View>
            ),
          }}
        />
      </Column>
      <Column gap="xs" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <Row
          accessible
          role="img"
          aria-label={t('welcome.progress', { number: pageIndex + 1, total: pages.length })}
          gap="sm"
          justify="center"
          style={styles.dots}
        >
          {pages.map((page, index) => (
            <View key={page.key} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </Row>
        {pageIndex === pages.length - 1 ? (
          finalActions
        ) : (
          <Button label={t('welcome.next')} onPress={showNextPage} />
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, backgroundColor: colors.navy },
  footer: { paddingHorizontal: spacing.gutter },
  dots: { paddingVertical: spacing.md },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.navyMuted,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.white },
});
