import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlace } from '../../domain/places';
import {
  CURRENT_LOCATION,
  type Endpoint,
  type EndpointRole,
  type TripInputs,
} from '../../domain/tripInputs';
import { useRouteText } from '../../hooks/route/useRouteText';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

interface EndpointFieldProps {
  role: EndpointRole;
  endpoint: Endpoint | null;
  onPress(role: EndpointRole): void;
}

function EndpointField({ role, endpoint, onPress }: EndpointFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatEndpoint } = useRouteText();
  const isCompact = useIsCompactWindow();
  const label = t(`route.form.${role}`);
  const text = endpoint ? formatEndpoint(endpoint) : t(`route.form.${role}Placeholder`);
  const description =
    endpoint && endpoint !== CURRENT_LOCATION ? describePlace(endpoint) : undefined;
  return (
    <Touchable
      label={`${label}: ${text}`}
      onPress={() => onPress(role)}
      style={[styles.field, isCompact && styles.compactField]}
    >
      <Icon name={role === 'origin' ? 'radio-button-on' : 'location'} color="accentGraphic" />
      <Column isFlexible>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="bodyStrong" color={endpoint ? 'heading' : 'accent'} numberOfLines={1}>
          {text}
          {description ? <AppText color="muted">{`  ${description}`}</AppText> : null}
        </AppText>
      </Column>
    </Touchable>
  );
}

interface EndpointFieldsProps {
  inputs: TripInputs;
  onPress(role: EndpointRole): void;
  onSwap(): void;
}

export function EndpointFields({ inputs, onPress, onSwap }: EndpointFieldsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row style={styles.panel}>
      <Column isFlexible>
        <EndpointField role="origin" endpoint={inputs.origin} onPress={onPress} />
        <View style={styles.divider} />
        <EndpointField role="destination" endpoint={inputs.destination} onPress={onPress} />
      </Column>
      <IconButton icon="swap-vertical" label={t('route.form.swap')} onPress={onSwap} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, iconSizes }) => ({
  panel: { paddingHorizontal: spacing.md, borderRadius: radii.card, backgroundColor: colors.inset },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeControl,
    paddingVertical: spacing.xs,
  },
  compactField: { minHeight: sizes.touchTarget },
  divider: {
    height: sizes.border,
    marginLeft: iconSizes.md + spacing.md,
    backgroundColor: colors.divider,
  },
}));
