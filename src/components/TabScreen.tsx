import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarInset } from '../navigation/useTabBarInset';
import { ScreenScrollView, type ScreenContentProps } from './ScreenScrollView';
import { TabHeader } from './TabHeader';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  headerActions?: ReactNode;
  /** Search, chips or segmented controls below the title. */
  headerContent?: ReactNode;
}

/** A tab's header and content. Content that is not scrollable applies `useTabBarInset` itself. */
export function TabScreen({
  title,
  headerActions,
  headerContent,
  ...contentProps
}: TabScreenProps): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <View style={styles.screen}>
      <TabHeader title={title} actions={headerActions}>
        {headerContent}
      </TabHeader>
      <ScreenScrollView {...contentProps} bottomInset={tabBarInset} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
