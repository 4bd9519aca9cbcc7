import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useRecordMutations } from '../../hooks/data/useRecordMutations';
import { useRecordsLoadState, useSettings } from '../../hooks/data/useRecords';
import { useReportEdit } from '../../hooks/data/useReportEdit';
import { useFormat } from '../../hooks/useFormat';
import { THEME_PREFERENCES, usePreferences } from '../../stores/preferencesStore';
import { type Language, LANGUAGES } from '../../utils/language';
import { OptionSheet } from '../OptionSheet';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

function TripSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPercent } = useFormat();
  const { rangeFactor, arrivalReservePct, chargeToPct } = useSettings();
  return (
    <SettingsRow
      icon="options-outline"
      tone="success"
      title={t('settings.trip.title')}
      subtitle={t('settings.trip.summary', {
        factor: formatNumber(rangeFactor, 2, 2),
        reserve: formatPercent(arrivalReservePct),
        target: formatPercent(chargeToPct),
      })}
      onPress={() => navigation.navigate('DrivingSettings')}
    />
  );
}

function PetrolSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPricePerLitre } = useFormat();
  const { petrolPriceTryPerL, petrolLPer100Km } = useSettings();
  const price =
    petrolPriceTryPerL === null
      ? t('settings.petrol.noPrice')
      : formatPricePerLitre(petrolPriceTryPerL);
  return (
    <SettingsRow
      icon="leaf-outline"
      tone="success"
      title={t('settings.petrol.title')}
      subtitle={`${price}, ${formatNumber(petrolLPer100Km, 1)}\u00a0L/100\u00a0km`}
      onPress={() => navigation.navigate('DrivingSettings')}
    />
  );
}

/** The settings rows of My Car. A guest gets those that belong to the phone. */
export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const hasRecords = useRecordsLoadState().status === 'ready';
  const { updateSettings } = useRecordMutations();
  const reportEdit = useReportEdit();
  const preferences = usePreferences((state) => state);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);

  function selectLanguage(language: Language): void {
    preferences.setLanguage(language);
    // The server writes its e-mail in the account's language.
    if (user) {
      reportEdit(updateSettings({ language }));
    }
  }

  return (
    <>
      <SettingsGroup title={t('settings.title')}>
        {hasRecords && <TripSettingsRow />}
        {hasRecords && <PetrolSettingsRow />}
        <SettingsRow
          icon="language-outline"
          tone="info"
          title={t('settings.language')}
          subtitle={t(`sync.languages.${preferences.language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="contrast-outline"
          tone="info"
          title={t('settings.theme')}
          subtitle={t(`settings.themes.${preferences.themePreference}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <SettingsRow
          icon="information-circle-outline"
          title={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
      <OptionSheet
        isOpen={openSheet === 'language'}
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`sync.languages.${value}`) }))}
        value={preferences.language}
        onSelect={selectLanguage}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'theme'}
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={preferences.themePreference}
        onSelect={preferences.setThemePreference}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
