import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { SheetRegistryContext } from './SheetProvider';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
/** Leaves horizontal drags to a slider inside the sheet. */
const PAN_ACTIVATION_OFFSETS: [number, number] = [-10, 10];
const HANDLE_WIDTH = 40;
/** When the window shrinks, as in split screen, the library does not move a sheet to position 0. */
const MIN_SHEET_POSITION = 1;

export interface SheetModalProps {
  isOpen: boolean;
  /** Called when the user closes the sheet; it must set `isOpen` to false. */
  onClose(): void;
  /** Otherwise the sheet is as high as its content. A sheet with a text field needs full height. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle are announced as English "adjustable" controls.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A draggable modal sheet without a header. `children` hold a bottom-sheet scrollable. */
export function SheetModal({
  isOpen,
  onClose,
  isFullHeight = false,
  children,
}: SheetModalProps): ReactElement {
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const windowHeight = useWindowDimensions().height;
  const registerOpenSheet = useContext(SheetRegistryContext);
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // dismiss() on a modal that is not presented blocks the next present().
  const isPresentedRef = useRef(false);
  const closeOnBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const unregisterSheet = registerOpenSheet();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => closeOnBackPress())
        : null;
    return () => {
      backSubscription?.remove();
      unregisterSheet();
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        Keyboard.dismiss();
        modal?.dismiss();
      }
    };
  }, [isOpen, registerOpenSheet]);

  // Sheets render above the navigator, and would cover a screen that a link or a 401 opens.
  const closeOnBlur = useEffectEvent(onClose);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => closeOnBlur()) : undefined),
    [isOpen, navigation],
  );

  function handleDismiss(): void {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={PAN_ACTIVATION_OFFSETS}
      stackBehavior="push"
      topInset={topInset}
      maxDynamicContentSize={windowHeight - topInset - MIN_SHEET_POSITION}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
}));
