import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapInsets } from '../../platform/map';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

interface MapUnavailableProps {
  insets: MapInsets;
  onRetry(): void;
}

export function MapUnavailable({ insets, onRetry }: MapUnavailableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.container, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap="md" aria-live="polite" style={styles.card}>
        <IconTile icon="map-outline" tone="warning" />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('route.map.unavailableTitle')}</AppText>
          <AppText variant="caption" color="muted">
            {t('route.map.unavailableMessage')}
          </AppText>
        </Column>
        <IconButton
          icon="refresh"
          variant="inset"
          label={t('route.map.reload')}
          onPress={onRetry}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.inset,
  },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
