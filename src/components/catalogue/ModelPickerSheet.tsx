import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EMPTY_FILTER, filterModels, sortModels } from '../../domain/catalogue';
import { useVehicleModels } from '../../hooks/data/useVehicleModels';
import { useFormat } from '../../hooks/useFormat';
import type { VehicleModel } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { formatModelName } from '../../utils/vehicleModel';
import { CarDrawing } from '../CarDrawing';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';
import { SheetHeader } from '../Sheet';
import { SheetModal } from '../SheetModal';
import { CatalogueFallback } from './CatalogueFallback';
import { NoResultsState } from './NoResultsState';

const DRAWING_WIDTH = 72;

interface ModelPickerProps {
  title?: string;
  selectedModelId?: string | null;
  excludedModelId?: string;
  onSelect(model: VehicleModel): void;
  /** Also called after a selection. */
  onClose(): void;
}

function ModelPicker({
  title,
  selectedModelId,
  excludedModelId,
  onSelect,
  onClose,
}: ModelPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatEnergy } = useFormat();
  const insets = useSafeAreaInsets();
  const modelsQuery = useVehicleModels();
  const [query, setQuery] = useState('');
  const models = useMemo(() => {
    const candidates = modelsQuery.data?.filter(({ id }) => id !== excludedModelId) ?? [];
    return sortModels(filterModels(candidates, { ...EMPTY_FILTER, query }), 'name');
  }, [modelsQuery.data, excludedModelId, query]);

  function renderModel({ item: model }: { item: VehicleModel }): ReactElement {
    return (
      <OptionRow
        label={formatModelName(model)}
        description={`${formatDistance(model.wltpCombinedKm)} · ${formatEnergy(model.batteryKwh)}`}
        leading={<CarDrawing model={model} width={DRAWING_WIDTH} />}
        isSelected={model.id === selectedModelId}
        onPress={() => {
          onClose();
          onSelect(model);
        }}
      />
    );
  }

  return (
    <>
      <SheetHeader
        title={title ?? t('catalogue.pickerTitle')}
        headerContent={
          <SearchField label={t('catalogue.searchLabel')} value={query} onChangeText={setQuery} />
        }
        onClose={onClose}
      />
      <BottomSheetFlatList
        data={models}
        keyExtractor={(model: VehicleModel) => model.id}
        renderItem={renderModel}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{
          paddingHorizontal: spacing.sm,
          paddingBottom: insets.bottom + spacing.lg,
        }}
        ListEmptyComponent={
          <CatalogueFallback query={modelsQuery}>
            <NoResultsState onClear={() => setQuery('')} />
          </CatalogueFallback>
        }
      />
    </>
  );
}

/** A searchable list of the catalogue. Each model is a radio button named "make model". */
export function ModelPickerSheet({
  isOpen,
  ...pickerProps
}: ModelPickerProps & { isOpen: boolean }): ReactElement {
  return (
    <SheetModal isFullHeight isOpen={isOpen} onClose={pickerProps.onClose}>
      <ModelPicker {...pickerProps} />
    </SheetModal>
  );
}
