import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/data/useErrorMessage';
import type { PendingStatus } from '../../hooks/route/useRouteView';
import { Notice } from '../Notice';

interface ReplanNoticeProps {
  replan: PendingStatus;
  onRetry(): void;
}

/** Says that the plan below is for the previous inputs, and why no newer one is shown. */
export function ReplanNotice({ replan, onRetry }: ReplanNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const previousPlanText = t('route.replan.previousPlanMessage');
  const failureProps = {
    tone: 'warning',
    message: previousPlanText,
    action: { label: t('common.retry'), onPress: onRetry },
  } as const;

  switch (replan.status) {
    case 'loading':
      return <Notice icon="sync" title={t('route.replan.loading')} message={previousPlanText} />;
    case 'offline':
      return <Notice {...failureProps} icon="cloud-offline" title={t('route.replan.offline')} />;
    case 'notFound':
      return <Notice {...failureProps} title={t('route.states.notFoundTitle')} />;
    case 'locationFailure':
      return (
        <Notice {...failureProps} title={t(`route.states.location.${replan.failure}.title`)} />
      );
    case 'error':
      return (
        <Notice
          {...failureProps}
          title={t('route.replan.failed')}
          message={`${getErrorMessage(replan.error)} ${previousPlanText}`}
        />
      );
  }
}
