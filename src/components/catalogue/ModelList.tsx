import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMPTY_FILTER } from '../../domain/catalogue';
import type { CatalogueScreenState } from '../../hooks/catalogue/useCatalogueScreen';
import type { CompareSelection } from '../../hooks/catalogue/useCompareSelection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTabBarInset } from '../../navigation/useTabBarInset';
import type { VehicleModel } from '../../services/api/types';
import { radii, spacing } from '../../theme/tokens';
import { AdSlot } from '../AdSlot';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { CatalogueFallback } from './CatalogueFallback';
import { ModelCard } from './ModelCard';
import { NoResultsState } from './NoResultsState';

/** The advertisement follows this card, or the last one of a shorter list. */
const AD_INDEX = 2;
// The list is filtered and sorted, so it must not follow the previously visible card.
const VISIBLE_CONTENT_POSITION = { disabled: true };

interface ModelListProps {
  state: CatalogueScreenState;
  selection: CompareSelection;
}

export function ModelList({ state, selection }: ModelListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visibleModels, cacheReason, filter, sortOrder } = state;
  const refreshControl = useRefreshControl(state.refresh);
  const tabBarInset = useTabBarInset();
  // In compare mode the list ends behind the compare bar's top corners, above the tab bar.
  const paddingBottom = selection.isActive ? radii.card : tabBarInset;
  const listRef = useRef<FlashListRef<VehicleModel>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sortOrder]);

  function renderModel({ item: model, index }: ListRenderItemInfo<VehicleModel>): ReactElement {
    return (
      <>
        <ModelCard
          model={model}
          longestRangeKm={state.longestRangeKm}
          isSelected={selection.isActive ? selection.selectedModels.includes(model) : undefined}
          onPress={() =>
            selection.isActive
              ? selection.toggleModel(model.id)
              : navigation.navigate('ModelDetail', { modelId: model.id })
          }
        />
        {index === Math.min(AD_INDEX, visibleModels.length - 1) && <AdSlot style={styles.ad} />}
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={visibleModels}
      keyExtractor={(model) => model.id}
      renderItem={renderModel}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {cacheReason && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t(`catalogue.${cacheReason}Banner`)}
            />
          )}
          {visibleModels.length > 0 && (
            <Row aria-live="polite" justify="space-between" gap="xs" canWrap>
              <AppText variant="captionStrong">
                {t('catalogue.modelCount', { count: visibleModels.length })}
              </AppText>
              <AppText variant="caption" color="muted">
                {t(`catalogue.sortOrders.${sortOrder}`)}
              </AppText>
            </Row>
          )}
        </Column>
      }
      ListEmptyComponent={
        <CatalogueFallback query={state.modelsQuery}>
          <NoResultsState onClear={() => state.updateFilter(EMPTY_FILTER)} />
        </CatalogueFallback>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  ad: { marginBottom: spacing.md },
});
