import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteScreenState } from '../../hooks/route/useRouteScreen';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useFormat } from '../../hooks/useFormat';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Logo } from '../illustrations/Logo';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { OptionsButton } from './OptionsButton';

function ScreenTitle(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={[styles.card, styles.title]}>
      <Logo size={sizes.chip} />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.chrome}>
        {t('route.title')}
      </AppText>
    </Row>
  );
}

function TripBar({ trip }: { trip: RouteScreenState }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { formatEndpoint } = useRouteText();
  const { inputs, model } = trip.shownTrip;
  const isPreviousPlan = trip.view.status === 'ready' && trip.view.replan !== null;
  const title = `${formatEndpoint(inputs.origin)} → ${formatEndpoint(inputs.destination)}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.chrome };
  return (
    <Row gap="xs" style={styles.card}>
      <Touchable
        label={t('route.summary.edit')}
        accessibilityHint={title}
        onPress={trip.editTrip}
        style={styles.editButton}
      >
        <Icon name="chevron-back" color="heading" />
        <Column isFlexible>
          <AppText variant="headline" {...textProps}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" {...textProps}>
            {isPreviousPlan && (
              <AppText variant="captionStrong" tone="warning" {...textProps}>
                {t('route.replan.previousPlan')} ·{' '}
              </AppText>
            )}
            {formatPercent(inputs.startPct)} · {model && formatModelName(model)}
          </AppText>
        </Column>
      </Touchable>
      <OptionsButton options={trip.inputs.options} onPress={() => trip.setOverlay('options')} />
    </Row>
  );
}

interface RouteTopBarProps {
  trip: RouteScreenState;
  onHeightChange(height: number): void;
}

/** Floats over the map: the screen's title, or the planned trip with a way back to the form. */
export function RouteTopBar({ trip, onHeightChange }: RouteTopBarProps): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const isEditing = trip.view.status === 'editing';
  return (
    <View
      style={[styles.bar, { top }, !isEditing && styles.fullWidth]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {isEditing ? <ScreenTitle /> : <TripBar trip={trip} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  bar: { position: 'absolute', left: spacing.md },
  fullWidth: { right: spacing.md },
  card: {
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  title: { paddingRight: spacing.lg },
  editButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
}));
