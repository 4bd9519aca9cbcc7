import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleModel } from '../../services/api/types';
import { useToast } from '../useToast';

const COMPARED_MODEL_COUNT = 2;

export interface CompareSelection {
  isActive: boolean;
  /** In the order of selection. A model that has left the catalogue is dropped. */
  selectedModels: VehicleModel[];
  toggleMode(): void;
  toggleModel(modelId: string): void;
}

export function useCompareSelection(models: VehicleModel[]): CompareSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isActive, setIsActive] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedModels = selectedIds.flatMap((id) => models.find((model) => model.id === id) ?? []);

  function toggleMode(): void {
    setIsActive(!isActive);
    setSelectedIds([]);
  }

  function toggleModel(modelId: string): void {
    if (selectedIds.includes(modelId)) {
      setSelectedIds(selectedIds.filter((id) => id !== modelId));
    } else if (selectedModels.length < COMPARED_MODEL_COUNT) {
      setSelectedIds([...selectedModels.map(({ id }) => id), modelId]);
    } else {
      showToast(t('catalogue.compare.selectionFull'), 'info');
    }
  }

  return { isActive, selectedModels, toggleMode, toggleModel };
}
