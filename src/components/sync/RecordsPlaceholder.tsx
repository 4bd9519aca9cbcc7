import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import { useRecordsLoadState } from '../../hooks/data/useRecords';
import { SkeletonCards } from '../Skeleton';
import { ErrorState, GuestState, OfflineState } from '../StateViews';

interface RecordsPlaceholderProps {
  guestState: Omit<ComponentProps<typeof GuestState>, 'onSignIn'>;
}

/** What a personal screen shows until `useRecordsLoadState` is `ready`. */
export function RecordsPlaceholder({ guestState }: RecordsPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { status, error, refresh } = useRecordsLoadState();
  switch (status) {
    case 'guest':
      return <GuestState {...guestState} onSignIn={() => navigation.navigate('SignIn')} />;
    case 'offline':
      return <OfflineState />;
    case 'error':
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refresh()} />;
    default:
      return <SkeletonCards />;
  }
}
