import { zodResolver } from '@hookform/resolvers/zod';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { pressButton, renderWithDesign } from '../../../dev/testing/designHarness';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { translators } from '../../i18n/translators';
import { AppText } from '../AppText';
import { FormNumberField } from '../form/FormNumberField';
import { FormScreen } from '../FormScreen';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'List' }, { name: 'Form' }] };

function EnergyForm({ onSave }: { onSave(kwh: number): void }) {
  const navigation = useNavigation();
  const schema = z.object({ kwh: useFieldSchemas().decimal({ maximum: 200 }) });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { kwh: '' } });
  const submit = form.handleSubmit(({ kwh }) => {
    onSave(kwh);
    navigation.goBack();
  });
  return (
    <FormScreen title="Form" isDirty={form.formState.isDirty} onSubmit={submit}>
      <FormNumberField form={form} name="kwh" label="Energy" />
    </FormScreen>
  );
}

async function openForm(typedText?: string): Promise<jest.Mock> {
  const onSave = jest.fn();
  await renderWithDesign(
    <NavigationContainer initialState={INITIAL_STATE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => <AppText>List</AppText>}</Stack.Screen>
        <Stack.Screen name="Form">{() => <EnergyForm onSave={onSave} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const field = await screen.findByLabelText('Energy');
  if (typedText) {
    await userEvent.paste(field, typedText);
  }
  return onSave;
}

describe('FormScreen', () => {
  it('closes an unchanged form without a prompt', async () => {
    await openForm();

    await pressButton('Close');

    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await openForm('42,5');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Energy')).toHaveDisplayValue('42,5');
  });

  it('closes a changed form once the user discards it', async () => {
    await openForm('42,5');
    await pressButton('Close');

    await pressButton('Discard');

    expect(await screen.findByText('List')).toBeOnTheScreen();
  });

  it('saves the parsed value and closes without a prompt', async () => {
    const onSave = await openForm('42,5');

    await pressButton('Save');

    expect(await screen.findByText('List')).toBeOnTheScreen();
    expect(onSave).toHaveBeenCalledWith(42.5);
  });

  it('reports a failed save and keeps the typed text', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const onSave = await openForm('42,5');
    onSave.mockImplementation(() => {
      throw new Error('storage is full');
    });

    await pressButton('Save');

    expect(await screen.findByText(translators.en.t('errors.unknown'))).toBeOnTheScreen();
    expect(screen.getByLabelText('Energy')).toHaveDisplayValue('42,5');
  });

  it('shows the error of an invalid value and saves nothing', async () => {
    const onSave = await openForm('201');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Must be at most 200.');
    expect(onSave).not.toHaveBeenCalled();
  });
});
