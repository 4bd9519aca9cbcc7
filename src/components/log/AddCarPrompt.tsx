import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddVehicle } from '../../hooks/data/useAddVehicle';
import { useToast } from '../../hooks/useToast';
import { ModelPickerSheet } from '../catalogue/ModelPickerSheet';
import { EmptyState } from '../StateViews';

/** Lets a driver without a car add one without leaving the session form. */
export function AddCarPrompt(): ReactElement {
  const { t } = useTranslation();
  const addVehicle = useAddVehicle();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <EmptyState
        drawing="car"
        title={t('log.form.noCarTitle')}
        message={t('log.form.noCarMessage')}
        action={{
          label: t('log.form.chooseCar'),
          icon: 'add',
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <ModelPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(model) =>
          void addVehicle(model).catch(() => showToast(t('errors.saveFailed'), 'error'))
        }
      />
    </>
  );
}
