import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open sheet and returns the function that unregisters it. */
export const SheetRegistryContext = createContext<() => () => void>(() => {
  throw new Error('A sheet requires a SheetProvider');
});

/**
 * Hosts sheets, and hides `children` from screen readers while one is open. Sheet content renders
 * here, so it can read only the contexts above this provider.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  const isCovered = openSheetCount > 0;

  return (
    <SheetRegistryContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
