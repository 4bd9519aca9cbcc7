import type { ComponentProps, ReactElement } from 'react';

import { useFontScale } from '../hooks/useFontScale';
import { spacing, typography, type TextVariant } from '../theme/tokens';
import { Icon } from './Icon';
import { Column } from './Stack';

/** The room above and below the line for an icon that is taller than it. */
const OVERHANG = spacing.sm;

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the adjacent text. */
  textVariant: Exclude<TextVariant, 'input'>;
}

/** An icon in a top-aligned row, centred on the first line of the text at every font scale. */
export function FirstLineIcon({ textVariant, ...iconProps }: FirstLineIconProps): ReactElement {
  const lineHeight = typography[textVariant].lineHeight * useFontScale();
  return (
    <Column
      justify="center"
      style={{ height: lineHeight + 2 * OVERHANG, marginVertical: -OVERHANG }}
    >
      <Icon {...iconProps} />
    </Column>
  );
}
