import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFieldSchemas, type FieldSchemas } from '../utils/fieldSchemas';
import { useFormat } from './useFormat';

/** Field schemas whose messages are in the current language. */
export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatters = useFormat();
  return useMemo(() => createFieldSchemas(t, formatters), [t, formatters]);
}
