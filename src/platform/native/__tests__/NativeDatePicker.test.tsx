import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const colors = { accent: 'green', surface: 'white', text: 'black', backdrop: 'grey' };

it('confirms the local day of the selected date', async () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  const onConfirm = jest.fn();
  await renderAsync(
    <NativeDatePicker
      value="2027-01-10"
      title="Date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      language="en"
      colorScheme="light"
      colors={colors}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  const selectedDate = new Date(2027, 2, 15, 0, 30);

  if (Platform.OS === 'android') {
    openDialog.mock.lastCall?.[0].onValueChange?.({} as never, selectedDate);
  } else {
    const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => onValueChange({}, selectedDate));
    await userEvent.press(screen.getByText('Done'));
  }

  expect(onConfirm).toHaveBeenCalledWith('2027-03-15');
});
