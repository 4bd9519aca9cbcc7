import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import { useRecordsLoadState } from '../../hooks/data/useRecords';
import { SkeletonCards } from '../Skeleton';
import { ErrorState, GuestState, OfflineState } from '../StateViews';

interface RecordsPlaceholderProps {
  guestState: Omit<ComponentProps<typeof GuestState>, 'onSignIn' | 'isCompact'>;
  isCompact?: boolean;
}

/** What a personal screen shows until `useRecordsLoadState` is `ready`. */
export function RecordsPlaceholder({
  guestState,
  isCompact,
}: RecordsPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { status, error, refreshRecords } = useRecordsLoadState();
  switch (status) {
    case 'guest':
      return (
        <GuestState
          {...guestState}
          isCompact={isCompact}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      );
    case 'offline':
      return <OfflineState isCompact={isCompact} />;
    case 'error':
      return (
        <ErrorState
          isCompact={isCompact}
          message={getErrorMessage(error)}
          onRetry={() => void refreshRecords()}
        />
      );
    default:
      return <SkeletonCards />;
  }
}
