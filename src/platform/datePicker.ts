/** A modal date picker, open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: string;
  colorScheme: 'light' | 'dark';
  colors: { accent: string; surface: string; text: string; backdrop: string };
  onConfirm(date: string): void;
  onCancel(): void;
}
