import { screen } from '@testing-library/react-native';

import { renderWithDesign } from '../../../dev/testing/designHarness';
import { TextField } from '../TextField';

it.each([
  ['next', 'İleri'],
  ['done', 'Tamam'],
] as const)(
  'translates the %s button above an iOS number pad',
  async (returnKey, expectedLabel) => {
    await renderWithDesign(
      <TextField label="Enerji" inputMode="decimal" returnKeyType={returnKey} />,
      'tr',
    );

    expect(await screen.findByLabelText('Enerji')).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expectedLabel,
    );
  },
);
