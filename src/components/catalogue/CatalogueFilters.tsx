import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isInPriceBand, SORT_ORDERS, type PriceBand } from '../../domain/catalogue';
import type { CatalogueScreenState } from '../../hooks/catalogue/useCatalogueScreen';
import { useFormat } from '../../hooks/useFormat';
import { foldText } from '../../utils/foldText';
import { Chip, ChipRow } from '../Chip';
import type { IconName } from '../Icon';
import type { Option } from '../option';
import { OptionSheet } from '../OptionSheet';
import { SearchField } from '../SearchField';
import { Column } from '../Stack';

const MILLION = 1_000_000;

interface MenuChipProps<Value> {
  title: string;
  icon: IconName;
  /** The first option is the default. */
  options: Option<Value>[];
  value: Value;
  /** Keeps `title` as the label, for a value that the screen shows elsewhere. */
  hasFixedLabel?: boolean;
  onChange(value: Value): void;
}

function MenuChip<Value>({
  title,
  icon,
  options,
  value,
  hasFixedLabel = false,
  onChange,
}: MenuChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const activeLabel = options.slice(1).find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={hasFixedLabel ? title : (activeLabel ?? title)}
        accessibilityLabel={activeLabel ? `${title}: ${activeLabel}` : title}
        icon={icon}
        trailingIcon="chevron-down"
        isSelected={activeLabel !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function CatalogueFilters({ state }: { state: CatalogueScreenState }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const {
    filter,
    updateFilter,
    anyPriceModels,
    anyMakeModels,
    makes,
    priceBands,
    sortOrder,
    setSortOrder,
  } = state;

  function describePriceBand({ minimumTry, maximumTry }: PriceBand): string {
    const minimum = formatNumber(minimumTry / MILLION, 1);
    if (maximumTry === Infinity) {
      return t('catalogue.filters.over', { minimum });
    }
    const maximum = formatNumber(maximumTry / MILLION, 1);
    return minimumTry === 0
      ? t('catalogue.filters.under', { maximum })
      : t('catalogue.filters.between', { minimum, maximum });
  }

  const foldedMakes = anyMakeModels.map(({ make }) => foldText(make));
  function createMakeOption(make: string | null): Option<string | null> {
    const foldedMake = make && foldText(make);
    const count = foldedMakes.filter((other) => make === null || other === foldedMake).length;
    return {
      value: make,
      label: make ?? t('catalogue.filters.allMakes'),
      description: t('catalogue.modelCount', { count }),
    };
  }

  function createPriceOption(band: PriceBand | null): Option<PriceBand | null> {
    const models = anyPriceModels.filter((model) => band === null || isInPriceBand(model, band));
    return {
      value: band,
      label: band ? describePriceBand(band) : t('catalogue.filters.allPrices'),
      description: t('catalogue.modelCount', { count: models.length }),
    };
  }

  return (
    <Column gap="xs">
      <SearchField
        label={t('catalogue.searchLabel')}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
      />
      <ChipRow>
        <MenuChip
          title={t('catalogue.filters.make')}
          icon="car-outline"
          options={[null, ...makes].map(createMakeOption)}
          value={filter.make}
          onChange={(make) => updateFilter({ make })}
        />
        <MenuChip
          title={t('catalogue.filters.price')}
          icon="pricetag-outline"
          options={[null, ...priceBands].map(createPriceOption)}
          value={filter.priceBand}
          onChange={(priceBand) => updateFilter({ priceBand })}
        />
        <MenuChip
          hasFixedLabel
          title={t('catalogue.filters.sort')}
          icon="swap-vertical"
          options={SORT_ORDERS.map((order) => ({
            value: order,
            label: t(`catalogue.sortOrders.${order}`),
          }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
      </ChipRow>
    </Column>
  );
}
