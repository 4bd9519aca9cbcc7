import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderWithDesign } from '../../../dev/testing/designHarness';
import { Notice } from '../Notice';

it('announces an error only on iOS, which has no live regions', async () => {
  await renderWithDesign(<Notice tone="error" message="Wrong password" />);
  await screen.findByText('Wrong password');

  const expectedCalls = Platform.OS === 'ios' ? [['Wrong password']] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});
