import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import type { DatePickerProps } from '../datePicker';
import { toLocalDateString, toLocalNoon } from './localDate';

function toDateBounds({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/** Android shows its own dialog, which the imperative API opens once per mount. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.value),
      ...toDateBounds(props),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => props.onConfirm(toLocalDateString(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** iOS has only an inline calendar, so it is presented in a modal with its own buttons. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors, onCancel } = props;
  const [date, setDate] = useState(() => toLocalNoon(props.value));
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        onPress={onCancel}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
        <View style={styles.toolbar}>
          <Button title={props.cancelLabel} color={colors.text} onPress={onCancel} />
          <Button
            title={props.confirmLabel}
            color={colors.accent}
            onPress={() => props.onConfirm(toLocalDateString(date))}
          />
        </View>
        <DateTimePicker
          mode="date"
          display="inline"
          value={date}
          {...toDateBounds(props)}
          locale={props.language}
          accentColor={colors.accent}
          themeVariant={props.colorScheme}
          accessibilityLabel={props.title}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.calendar}
        />
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  calendar: { alignSelf: 'center' },
});
