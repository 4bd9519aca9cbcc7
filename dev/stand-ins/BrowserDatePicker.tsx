import { useState, type CSSProperties, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../src/platform/datePicker';

const CONTROL_STYLE: CSSProperties = { font: 'inherit', padding: 12, borderRadius: 12 };

/** Ignores minimumDate and maximumDate on confirmation, so that a form's own check can be tried. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = props;
  const [date, setDate] = useState(props.value);
  const buttonStyle = { ...CONTROL_STYLE, border: 0, background: 'none', fontWeight: 600 };
  return (
    <Modal transparent onRequestClose={props.onCancel} aria-label={props.title}>
      <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: colors.backdrop }}>
        <div
          style={{
            display: 'grid',
            gap: 12,
            padding: 24,
            borderRadius: 24,
            font: '17px system-ui',
            background: colors.surface,
            color: colors.text,
            colorScheme: props.colorScheme,
          }}
        >
          <strong>{props.title}</strong>
          <input
            type="date"
            data-testid="date-picker-input"
            aria-label={props.title}
            value={date}
            min={props.minimumDate}
            max={props.maximumDate}
            onChange={(event) => setDate(event.target.value)}
            style={CONTROL_STYLE}
          />
          <div style={{ display: 'flex', justifyContent: 'end' }}>
            <button onClick={props.onCancel} style={{ ...buttonStyle, color: colors.text }}>
              {props.cancelLabel}
            </button>
            <button
              data-testid="date-picker-confirm"
              disabled={!date}
              onClick={() => props.onConfirm(date)}
              style={{ ...buttonStyle, color: colors.accent }}
            >
              {props.confirmLabel}
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}
