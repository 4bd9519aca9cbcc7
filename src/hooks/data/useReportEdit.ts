import { useTranslation } from 'react-i18next';

import { useToast } from '../useToast';

/** Returns a function that shows the outcome of an edit made outside a form. */
export function useReportEdit(): (edit: Promise<void>, successMessage?: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (edit, successMessage) => {
    edit.then(
      () => successMessage && showToast(successMessage),
      () => showToast(t('errors.saveFailed'), 'error'),
    );
  };
}
