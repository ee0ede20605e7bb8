import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import type { DateTimeFieldProps } from '../dateTimeField';
import { logFailure } from './failures';

/** The iOS picker takes an offset of 0 for "not set" and then uses the phone's timezone. */
function getTimezoneProps(
  utcOffsetMinutes: number,
): { timeZoneName: string } | { timeZoneOffsetInMinutes: number } {
  return utcOffsetMinutes === 0 ? { timeZoneName: 'GMT' } : { timeZoneOffsetInMinutes: utcOffsetMinutes };
}

/** Android has separate date and time dialogs, and its time dialog ignores the limits. */
function openAndroidDialog(props: DateTimeFieldProps, mode: 'date' | 'time', value: Date): void {
  const { minimumDate, maximumDate, minuteInterval } = props;
  DateTimePickerAndroid.open({
    mode,
    value,
    minimumDate,
    maximumDate,
    minuteInterval,
    is24Hour: true,
    ...getTimezoneProps(props.utcOffsetMinutes),
    onError: logFailure,
    onValueChange(_event, date) {
      if (props.mode === 'datetime' && mode === 'date') openAndroidDialog(props, 'time', date);
      else if (minimumDate && date < minimumDate) props.onChange(minimumDate);
      else if (maximumDate && date > maximumDate) props.onChange(maximumDate);
      else props.onChange(date);
    },
  });
}

/** Opens dialogs on Android, and expands a picker below the field on iOS. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsExpanded(!isExpanded);
    else openAndroidDialog(props, props.mode === 'time' ? 'time' : 'date', props.value);
  }

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={props.accessibilityLabel}
        accessibilityValue={{ text: props.accessibilityValue }}
        style={({ pressed }) => [props.style, pressed && styles.pressed]}
        onPress={handlePress}
      >
        {props.children}
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          testID="date-time-picker"
          display="spinner"
          mode={props.mode}
          value={props.value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          minuteInterval={props.minuteInterval}
          locale={props.locale}
          themeVariant={props.colorScheme}
          {...getTimezoneProps(props.utcOffsetMinutes)}
          style={styles.picker}
          onValueChange={(_event, date) => props.onChange(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  picker: { alignSelf: 'center' },
});
