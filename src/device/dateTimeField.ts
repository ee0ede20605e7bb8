import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Makes `children`, the formatted value, a control that opens the platform's date or time picker. */
export interface DateTimeFieldProps {
  mode: 'date' | 'time' | 'datetime';
  /** An instant. The picker changes only the part that `mode` names. */
  value: Date;
  onChange(value: Date): void;
  /** The school's offset at `value`, such as 480 for UTC+8. The phone's timezone is ignored. */
  utcOffsetMinutes: number;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 5 | 15 | 30;
  accessibilityLabel: string;
  /** The formatted value, for screen readers. */
  accessibilityValue: string;
  /** The app's language, as a BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
