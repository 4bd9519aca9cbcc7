import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { Column, Row } from './Stack';

/** Short fields side by side, or one below the other at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  if (isStacked) {
    return <Column gap="lg">{children}</Column>;
  }
  return (
    <Row align="flex-start" gap="md">
      {Children.map(children, (field) => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}
