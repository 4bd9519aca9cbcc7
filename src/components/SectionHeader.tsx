import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, subtitle, action }: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Column isFlexible gap="xxs">
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}
