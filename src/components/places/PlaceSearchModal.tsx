import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SelectedPlace } from '../../domain/places';
import { usePlaceSuggestions } from '../../hooks/places/usePlaceSuggestions';
import { useRecentPlaces } from '../../hooks/places/useRecentPlaces';
import type { Coordinate } from '../../platform/location';
import { queryLimits } from '../../services/api/limits';
import { spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { OptionRow } from '../OptionRow';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { Column } from '../Stack';
import { PlaceResults } from './PlaceResults';

interface PlaceSearchModalProps {
  isOpen: boolean;
  title: string;
  /** Places near this coordinate rank higher. */
  bias?: Coordinate;
  onSelect(place: SelectedPlace): void;
  /** Adds a "My location" row. */
  onSelectCurrentLocation?(): void;
  /** Also called after a selection. */
  onClose(): void;
}

function PlaceSearch({
  title,
  bias,
  onSelect,
  onSelectCurrentLocation,
  onClose,
}: Omit<PlaceSearchModalProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const suggestions = usePlaceSuggestions(text, bias);
  const { saveRecentPlace } = useRecentPlaces();

  function selectPlace({ name, description, lat, lng }: SelectedPlace): void {
    const place = { name, description, lat, lng };
    saveRecentPlace(place);
    onClose();
    onSelect(place);
  }

  function selectFirstSuggestion(): void {
    if (suggestions.status === 'ready' && suggestions.isCurrent && suggestions.places[0]) {
      selectPlace(suggestions.places[0]);
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Column gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
        <SectionHeader
          title={title}
          action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        />
        <SearchField
          label={t('route.placeSearch.label')}
          placeholder={t('route.placeSearch.placeholder')}
          autoFocus
          maxLength={queryLimits['/places'].q.maxLength}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectFirstSuggestion}
        />
      </Column>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.results, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {onSelectCurrentLocation && suggestions.status === 'idle' && (
          <OptionRow
            label={t('route.placeSearch.currentLocation')}
            description={t('route.placeSearch.currentLocationHint')}
            leading={<IconTile icon="locate" />}
            onPress={() => {
              onClose();
              onSelectCurrentLocation();
            }}
          />
        )}
        <PlaceResults text={text} suggestions={suggestions} onSelect={selectPlace} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A full-screen address search with suggestions and recent places. */
export function PlaceSearchModal({ isOpen, ...searchProps }: PlaceSearchModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      aria-label={searchProps.title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={searchProps.onClose}
    >
      <PlaceSearch {...searchProps} />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.header,
  },
  results: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
}));
