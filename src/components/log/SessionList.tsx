import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import type { LogState } from '../../hooks/log/useLog';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { ChargeSession } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { LogSummary } from './LogSummary';
import { SessionRow } from './SessionRow';

const renderSession: ListRenderItem<ChargeSession> = ({ item }) => <SessionRow session={item} />;
const getSessionKey = ({ id }: ChargeSession): string => id;

export function SessionList({ log }: { log: LogState }): ReactElement {
  const refreshControl = useRefreshControl(log.refreshRecords);
  const tabBarInset = useTabBarInset();
  return (
    // The summary may hold the petrol price field.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <FlashList
        data={log.monthSessions}
        renderItem={renderSession}
        keyExtractor={getSessionKey}
        ListHeaderComponent={<LogSummary log={log} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom: tabBarInset }}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
