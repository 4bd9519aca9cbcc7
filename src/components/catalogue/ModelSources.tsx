import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { SettingsRow } from '../SettingsRow';

const SOURCE_SEPARATOR = ' | ';

/** Lists the names in a model's `source`, and opens About, which describes them. */
export function ModelSources({ source }: { source: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SettingsRow
        icon="document-text-outline"
        title={t('catalogue.detail.sources')}
        subtitle={source.replaceAll(SOURCE_SEPARATOR, ', ')}
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
