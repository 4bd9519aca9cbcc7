import { screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { pressButton, renderWithDesign } from '../../../dev/testing/designHarness';
import { useConfirm } from '../../hooks/useConfirm';
import { usePreferences } from '../../stores/preferencesStore';
import { darkColors } from '../../theme/colors';
import { AppText } from '../AppText';
import { Button } from '../Button';

function PreferenceControls() {
  const { t } = useTranslation();
  const { setLanguage, setThemePreference } = usePreferences((state) => state);
  return (
    <>
      <AppText>{t('common.save')}</AppText>
      <Button label="Use Turkish" onPress={() => setLanguage('tr')} />
      <Button label="Use dark" onPress={() => setThemePreference('dark')} />
    </>
  );
}

function ConfirmingButton({ onResult }: { onResult(isConfirmed: boolean): void }) {
  const confirm = useConfirm();
  const options = { title: 'Title', message: 'Message', confirmLabel: 'Confirm' };
  return <Button label="Open" onPress={() => void confirm(options).then(onResult)} />;
}

afterEach(() => jest.restoreAllMocks());

describe('DesignProvider', () => {
  it('uses Turkish on a phone in an unsupported language', async () => {
    await renderWithDesign(<PreferenceControls />, 'de');

    expect(await screen.findByText('Kaydet')).toBeOnTheScreen();
  });

  it('applies a chosen language at once', async () => {
    await renderWithDesign(<PreferenceControls />);

    await pressButton('Use Turkish');

    expect(screen.getByText('Kaydet')).toBeOnTheScreen();
  });

  it('applies a chosen theme at once', async () => {
    await renderWithDesign(<PreferenceControls />);

    await pressButton('Use dark');

    expect(screen.getByText('Save')).toHaveStyle({ color: darkColors.body });
  });

  it('applies a chosen theme to native dialogs', async () => {
    const { system } = await renderWithDesign(<PreferenceControls />);

    await pressButton('Use dark');

    expect(system.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it.each([
    ['Confirm', true],
    ['Cancel', false],
  ])('resolves a dialog closed with %s to %s', async (buttonName, expectedResult) => {
    const onResult = jest.fn();
    await renderWithDesign(<ConfirmingButton onResult={onResult} />);
    await pressButton('Open');

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  it('recovers from a rendering error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let shouldThrow = true;
    function FaultyScreen() {
      if (shouldThrow) {
        throw new Error('rendering failed');
      }
      return <AppText>Recovered</AppText>;
    }
    await renderWithDesign(<FaultyScreen />);
    await screen.findByText('This screen could not open');
    shouldThrow = false;

    await pressButton('Restart');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
