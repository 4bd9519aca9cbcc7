import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type RouteLayout, SHEET_INDEX } from '../../hooks/route/useRouteLayout';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { spacing } from '../../theme/tokens';
import { SheetBackground, SheetHandle } from '../SheetModal';

interface PlanSheetProps {
  layout: RouteLayout;
  /** A change scrolls to the top, where the status of the new submission is shown. */
  submissionId: number | undefined;
  children: ReactNode;
}

/** The draggable sheet over the map. Its handle is also a button, for assistive technology. */
export function PlanSheet({ layout, submissionId, children }: PlanSheetProps): ReactElement {
  const { t } = useTranslation();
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
      <Pressable
        role="button"
        aria-label={t('route.summary.sheet')}
        aria-expanded={isExpanded}
        hitSlop={spacing.md}
        onPress={() =>
          sheetRef.current?.snapToIndex(isExpanded ? SHEET_INDEX.half : SHEET_INDEX.expanded)
        }
        style={{ paddingVertical: spacing.xxs }}
      >
        <SheetHandle />
      </Pressable>
    ),
    [isExpanded, t],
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
