import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshQuery } from '../../hooks/data/refreshQuery';
import {
  EDITOR_SECTION_NAMES,
  useEditorSections,
  type EditorSectionName,
} from '../../hooks/editor/useEditorSections';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createThemedStyles } from '../../theme/useTheme';
import { matchesQuery } from '../../utils/foldText';
import { Button } from '../Button';
import { Card } from '../Card';
import { QueryFallback } from '../QueryFallback';
import { Screen } from '../Screen';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { SettingsRow } from '../SettingsRow';
import { Column } from '../Stack';
import { EmptyState } from '../StateViews';

const SECTION_ICONS = {
  models: 'car-sport-outline',
  tariffs: 'pricetag-outline',
  banners: 'megaphone-outline',
} as const;
// A search filters the rows, so the list must not follow the previously visible row.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export function EditorLists(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<EditorSectionName>('models');
  const [searchText, setSearchText] = useState('');
  const { query, rows, openNewForm } = useEditorSections()[sectionName];
  const refreshControl = useRefreshControl(() => refreshQuery(query));

  function renderEmptyList(): ReactElement {
    if (!rows) {
      return <QueryFallback query={query} />;
    }
    return rows.length === 0 ? (
      <EmptyState
        drawing="search"
        title={t(`editor.${sectionName}.empty`)}
        message={t('editor.emptyMessage')}
      />
    ) : (
      <EmptyState
        drawing="search"
        title={t('editor.noResults')}
        action={{
          label: t('editor.clearSearch'),
          variant: 'tinted',
          onPress: () => setSearchText(''),
        }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t('editor.title')}
      footer={
        <Button
          size="large"
          icon="add"
          label={t(`editor.${sectionName}.add`)}
          onPress={openNewForm}
        />
      }
    >
      <Column gap="sm" style={styles.controls}>
        <SegmentedControl
          label={t('editor.sectionLabel')}
          options={EDITOR_SECTION_NAMES.map((name) => ({
            value: name,
            label: t(`editor.${name}.tab`),
          }))}
          value={sectionName}
          onChange={(name) => {
            setSectionName(name);
            setSearchText('');
          }}
        />
        <SearchField
          label={t('editor.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Column>
      <FlashList
        key={sectionName}
        data={rows?.filter(({ title }) => matchesQuery(title, searchText))}
        keyExtractor={({ key }) => key}
        renderItem={({ item: { title, subtitle, badge, openForm } }) => (
          <Card testID="editor-row" style={styles.row}>
            <SettingsRow
              icon={SECTION_ICONS[sectionName]}
              tone={badge?.tone ?? 'success'}
              title={title}
              subtitle={subtitle}
              badge={badge}
              onPress={openForm}
            />
          </Card>
        )}
        ListEmptyComponent={renderEmptyList()}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { padding: 0, marginBottom: spacing.sm },
}));
