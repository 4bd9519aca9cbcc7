import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDeletion, type Mutation } from '../../services/records/mutations';
import type { Tone } from '../../theme/colors';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Stack';

const RESOURCE_ICONS: Record<Mutation['resource'], IconName> = {
  vehicles: 'car-sport-outline',
  chargeSessions: 'flash-outline',
  batteryHealthEntries: 'battery-half-outline',
  reminders: 'notifications-outline',
  settings: 'options-outline',
};

interface EditHeadingProps {
  mutation: Mutation;
  subtitle: string;
  tone: Tone;
}

export function EditHeading({ mutation, subtitle, tone }: EditHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md">
      <IconTile icon={RESOURCE_ICONS[mutation.resource]} tone={tone} shape="square" />
      <Column isFlexible gap="xxs">
        <AppText variant="bodyStrong">{t(`sync.resources.${mutation.resource}`)}</AppText>
        <AppText variant="caption" color={tone === 'error' ? 'error' : 'muted'}>
          {subtitle}
        </AppText>
      </Column>
      {isDeletion(mutation) && <Badge label={t('sync.deletion')} icon="trash-outline" />}
    </Row>
  );
}
