import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '../theme/tokens';

/** Leaves room for the hint or error below an input. */
const INPUT_MARGIN = spacing.xxl + spacing.sm;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface FocusedInputScrollProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * The properties of a `ScrollView` that shrinks for the keyboard and must keep its focused input
 * visible. Android's scroll view does this itself when it is resized; that of iOS does not.
 */
export function useFocusedInputScroll(): FocusedInputScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    function scrollToInput(_x: number, y: number, _width: number, height: number): void {
      const minOffsetY = y + height + INPUT_MARGIN - viewportRef.current.height;
      if (minOffsetY > viewportRef.current.offsetY) {
        scrollViewRef.current?.scrollTo({ y: minOffsetY });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // measureLayout does not call back for an input outside this scroll view.
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
      }
    });
    return () => subscription.remove();
  }, [contentRef]);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
