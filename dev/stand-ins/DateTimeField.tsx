import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimeFieldProps } from '../../src/device/dateTimeField';

const MINUTE_MS = 60_000;

/** Each input type edits the characters `start` to `end` of `2027-03-01T17:00`. */
const INPUTS = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
};

/** A transparent browser input over the field. Playwright fills it by label, in the school's time. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { type, start, end } = INPUTS[props.mode];
  const offsetMs = props.utcOffsetMinutes * MINUTE_MS;
  const formatLocal = (date: Date): string => new Date(date.getTime() + offsetMs).toISOString().slice(0, 16);
  const localValue = formatLocal(props.value);

  function handleChange(text: string): void {
    const localMs = Date.parse(`${localValue.slice(0, start)}${text}${localValue.slice(end)}Z`);
    if (text && !Number.isNaN(localMs)) props.onChange(new Date(localMs - offsetMs));
  }

  return (
    <View style={props.style}>
      {props.children}
      <input
        type={type}
        aria-label={props.accessibilityLabel}
        value={localValue.slice(start, end)}
        min={props.minimumDate && formatLocal(props.minimumDate).slice(start, end)}
        max={props.maximumDate && formatLocal(props.maximumDate).slice(start, end)}
        style={{ ...overlayStyle, colorScheme: props.colorScheme }}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => handleChange(event.target.value)}
      />
    </View>
  );
}
