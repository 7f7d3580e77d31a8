import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { sizes } from '../../theme';

const SCROLL_EVENT_INTERVAL_MS = 100;

export interface FormScrollViewHandle {
  scrollToEnd(): void;
}

/** Keeps the focused field and the line below it visible when the keyboard shrinks the view. */
export function FormScrollView({
  ref,
  ...scrollViewProps
}: ScrollViewProps & { ref?: Ref<FormScrollViewHandle> }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  useImperativeHandle(ref, () => ({ scrollToEnd: () => scrollRef.current?.scrollToEnd() }));

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const requiredOffset = top + height + sizes.touchTarget - layout.height;
        if (requiredOffset > offsetRef.current) {
          scrollRef.current?.scrollTo({ y: requiredOffset });
        }
      },
      // The focused field belongs to a sheet or to another screen.
      () => undefined,
    );
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedField}
    />
  );
}
