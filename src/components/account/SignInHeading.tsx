import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

interface SignInHeadingProps {
  symbol: ReactNode;
  title: string;
  message: string;
}

export function SignInHeading({ symbol, title, message }: SignInHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md">
        {symbol}
        <Column isFlexible>
          <AppText role="heading" variant="figure">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText color="muted">{message}</AppText>
    </Column>
  );
}
