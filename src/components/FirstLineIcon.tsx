import type { ComponentProps, ReactElement } from 'react';

import { useFontScale } from '../hooks/useFontScale';
import { iconSizes, typography, type TextVariant } from '../theme/tokens';
import { Icon } from './Icon';
import { Column } from './Stack';

interface FirstLineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the adjacent text. */
  textVariant: Exclude<TextVariant, 'input'>;
}

/** An icon in a top-aligned row, centred on the first line of the text at every font scale. */
export function FirstLineIcon({
  textVariant,
  size = 'md',
  ...iconProps
}: FirstLineIconProps): ReactElement {
  const lineHeight = typography[textVariant].lineHeight * useFontScale();
  return (
    <Column style={{ marginVertical: (lineHeight - iconSizes[size]) / 2 }}>
      <Icon size={size} {...iconProps} />
    </Column>
  );
}
