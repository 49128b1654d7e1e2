import { type ComponentType, createContext } from 'react';

export interface TimePickerProps {
  label: string;
  /** HH:mm. */
  value: string;
  uses24HourFormat: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** A dialog that is open while it is mounted. The entry point supplies the implementation. */
export type TimePicker = ComponentType<TimePickerProps>;

export const TimePickerProvider = createContext<TimePicker>(() => {
  throw new Error('TimePickerProvider has no value');
});
