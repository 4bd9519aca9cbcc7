import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sortModels } from '../../domain/catalogue';
import { buildTariffWorklist, type TariffWorkItem } from '../../domain/tariffWorklist';
import { useLanguage } from '../../stores/preferencesStore';
import type { Tone } from '../../theme/colors';
import { formatModelName } from '../../utils/vehicleModel';
import { useBanners } from '../data/useBanners';
import { useOperators } from '../data/useOperators';
import { useTariffs } from '../data/useTariffs';
import { useVehicleModels } from '../data/useVehicleModels';
import { useFormat } from '../useFormat';
import { useIsLargeText } from '../useIsLargeText';

export const EDITOR_SECTION_NAMES = ['models', 'tariffs', 'banners'] as const;

export type EditorSectionName = (typeof EDITOR_SECTION_NAMES)[number];

interface EditorRow {
  key: string;
  title: string;
  subtitle: string;
  badge?: { label: string; tone: Tone };
  openForm(): void;
}

interface EditorSection {
  query: UseQueryResult;
  /** Undefined until the section has loaded. */
  rows: EditorRow[] | undefined;
  openNewForm(): void;
}

/** Separates the parts of a subtitle, which need a line each at large text sizes. */
function useSubtitleSeparator(): string {
  return useIsLargeText() ? '\n' : ' · ';
}

function useModelSection(): EditorSection {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const separator = useSubtitleSeparator();
  const query = useVehicleModels();
  return {
    query,
    rows:
      query.data &&
      sortModels(query.data, 'name').map((model) => ({
        key: model.id,
        title: formatModelName(model),
        subtitle: [formatMoney(model.priceTry), formatDate(model.priceDate)].join(separator),
        openForm: () => navigation.navigate('EditorModelForm', { modelId: model.id }),
      })),
    openNewForm: () => navigation.navigate('EditorModelForm'),
  };
}

function useTariffSection(): EditorSection {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatUnitPrice } = useFormat();
  const separator = useSubtitleSeparator();
  const tariffsQuery = useTariffs();
  const operatorsQuery = useOperators();

  function createRow({ operator, stationCount, tariff }: TariffWorkItem): EditorRow {
    const stationCountText = t('editor.tariffs.stationCount', {
      count: stationCount,
      countText: formatNumber(stationCount),
    });
    if (!tariff) {
      return {
        key: operator,
        title: operator,
        subtitle: stationCountText,
        badge: { label: t('editor.tariffs.missing'), tone: 'warning' },
        openForm: () => navigation.navigate('EditorTariffForm', { operator }),
      };
    }
    const prices = [
      tariff.acTryPerKwh !== null && `AC ${formatUnitPrice(tariff.acTryPerKwh)}`,
      tariff.dcTryPerKwh !== null && `DC ${formatUnitPrice(tariff.dcTryPerKwh)}`,
    ];
    return {
      key: tariff.id,
      title: operator,
      subtitle: `${prices.filter(Boolean).join(separator)}\n${formatDate(tariff.updatedAt)}${separator}${stationCountText}`,
      openForm: () => navigation.navigate('EditorTariffForm', { tariffId: tariff.id }),
    };
  }

  return {
    query: operatorsQuery.data ? tariffsQuery : operatorsQuery,
    rows:
      tariffsQuery.data &&
      operatorsQuery.data &&
      buildTariffWorklist(tariffsQuery.data, operatorsQuery.data).map(createRow),
    openNewForm: () => navigation.navigate('EditorTariffForm'),
  };
}

function useBannerSection(): EditorSection {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTurkish = useLanguage() === 'tr';
  const query = useBanners();
  return {
    query,
    rows: query.data?.map((banner) => ({
      key: banner.id,
      title: isTurkish ? banner.titleTr : banner.titleEn,
      subtitle: isTurkish ? banner.bodyTr : banner.bodyEn,
      badge: banner.active
        ? { label: t('editor.banners.active'), tone: 'success' }
        : { label: t('editor.banners.inactive'), tone: 'neutral' },
      openForm: () => navigation.navigate('EditorBannerForm', { bannerId: banner.id }),
    })),
    openNewForm: () => navigation.navigate('EditorBannerForm'),
  };
}

export function useEditorSections(): Record<EditorSectionName, EditorSection> {
  return { models: useModelSection(), tariffs: useTariffSection(), banners: useBannerSection() };
}
