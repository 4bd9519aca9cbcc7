import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_VISIBLE_HEIGHT } from '../../domain/mapCamera';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import { spacing } from '../../theme/tokens';

/** The sheet's handle and the mode cards. */
const COLLAPSED_CONTENT_HEIGHT = 136;
/** The same and the plan summary, in a compact window. */
const MIN_HALF_CONTENT_HEIGHT = 246;
const HALF_SHEET_RATIO = 0.57;

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 } as const;

export interface RouteLayout {
  /** The heights that the top bar and the sheet or panel take from the map. */
  mapInsets: { top: number; bottom: number };
  /** Whether a panel leaves too little of the map for the camera to fit. */
  isMapCovered: boolean;
  /** Ascending, indexed by `SHEET_INDEX`. */
  sheetHeights: [number, number, number];
  sheetIndex: number;
  maxPanelHeight: number;
  setScreenHeight(height: number): void;
  setTopBarHeight(height: number): void;
  setPanelHeight(height: number): void;
  setSheetIndex(index: number): void;
}

/** How the Route screen's height is divided between the top bar, the map and the bottom content. */
export function useRouteLayout(isSheetShown: boolean): RouteLayout {
  const safeArea = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [sheetIndex, setSheetIndex] = useState<number>(SHEET_INDEX.half);
  // Each new plan opens at half height, regardless of the previous sheetIndex.
  if (!isSheetShown && sheetIndex !== SHEET_INDEX.half) {
    setSheetIndex(SHEET_INDEX.half);
  }

  const topInset = safeArea.top + spacing.sm + topBarHeight;
  const expandedHeight = screenHeight - topInset - spacing.sm;
  const preferredHalfHeight = Math.max(
    Math.round(screenHeight * HALF_SHEET_RATIO),
    tabBarInset + MIN_HALF_CONTENT_HEIGHT,
  );
  // The snap points must also ascend in a low window, such as Android's split screen.
  const halfHeight = Math.min(preferredHalfHeight, expandedHeight - spacing.lg);
  const collapsedHeight = Math.min(tabBarInset + COLLAPSED_CONTENT_HEIGHT, halfHeight - spacing.lg);

  const sheetHeight = sheetIndex === SHEET_INDEX.collapsed ? collapsedHeight : halfHeight;

  return {
    mapInsets: { top: topInset, bottom: isSheetShown ? sheetHeight : panelHeight },
    isMapCovered: !isSheetShown && screenHeight - topInset - panelHeight < MIN_VISIBLE_HEIGHT,
    sheetHeights: [collapsedHeight, halfHeight, expandedHeight],
    sheetIndex,
    maxPanelHeight: expandedHeight,
    // A hidden tab reports a height of 0.
    setScreenHeight: (height) => height > 0 && setScreenHeight(height),
    setTopBarHeight: (height) => height > 0 && setTopBarHeight(height),
    setPanelHeight: (height) => height > 0 && setPanelHeight(height),
    setSheetIndex,
  };
}
