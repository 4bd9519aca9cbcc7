import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type RouteLayout, SHEET_INDEX } from '../../hooks/route/useRouteLayout';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { spacing } from '../../theme/tokens';
import { SheetBackground, SheetHandle } from '../SheetModal';

const MAX_TAP_DISTANCE = 10;

interface HandleButtonProps {
  isExpanded: boolean;
  onPress(): void;
}

/** The sheet's handle as a button, for assistive technology and for a tap. */
function HandleButton({ isExpanded, onPress }: HandleButtonProps): ReactElement {
  const { t } = useTranslation();
  const pressStartY = useRef(NaN);

  // The handle moves with a drag, so the drag can end inside it and count as a press. A screen
  // reader's activation has no pageY, which makes the distance NaN and isDrag false.
  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isDrag = Math.abs(nativeEvent.pageY - pressStartY.current) > MAX_TAP_DISTANCE;
    if (!isDrag) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t('route.summary.sheet')}
      aria-expanded={isExpanded}
      hitSlop={spacing.md}
      onPressIn={({ nativeEvent }) => (pressStartY.current = nativeEvent.pageY)}
      onPress={handlePress}
      style={{ paddingVertical: spacing.xxs }}
    >
      <SheetHandle />
    </Pressable>
  );
}

interface PlanSheetProps {
  layout: RouteLayout;
  /** A change scrolls to the top, where the status of the new submission is shown. */
  submissionId: number | undefined;
  children: ReactNode;
}

/** The draggable sheet over the map. */
export function PlanSheet({ layout, submissionId, children }: PlanSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [submissionId]);
  const tabBarInset = useTabBarInset();
  const { sheetIndex, setSheetIndex } = layout;
  const [collapsedHeight, halfHeight, expandedHeight] = layout.sheetHeights;
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, halfHeight, expandedHeight],
  );
  // `onChange` is not called when a drag ends at the top, where no animation follows.
  const animatedIndex = useSharedValue<number>(SHEET_INDEX.half);
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index) => {
      if (index >= 0 && Number.isInteger(index)) {
        scheduleOnRN(setSheetIndex, index);
      }
    },
  );
  const isExpanded = sheetIndex === SHEET_INDEX.expanded;
  const renderHandle = useCallback(
    () => (
      <HandleButton
        isExpanded={isExpanded}
        onPress={() =>
          sheetRef.current?.snapToIndex(isExpanded ? SHEET_INDEX.half : SHEET_INDEX.expanded)
        }
      />
    ),
    [isExpanded],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // Only the initial index: on a change, the library writes a shared value during render.
      index={SHEET_INDEX.half}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      backgroundComponent={SheetBackground}
      handleComponent={renderHandle}
      animatedIndex={animatedIndex}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: tabBarInset + spacing.sm,
        }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
