import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { darkPalette, fixedColors, lightPalette } from '../../theme/palettes';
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

/** A modal, because the wheels are wider than a field that shares its row. Each turn changes the value. */
function IosPicker({ onClose, ...props }: DateTimeFieldProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = props.colorScheme === 'dark' ? darkPalette : lightPalette;
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.dialog, { backgroundColor: palette.card }]}>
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
            onValueChange={(_event, date) => props.onChange(date)}
          />
          <Button title={t('common.done')} color={palette.primary} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const [isIosPickerOpen, setIsIosPickerOpen] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsIosPickerOpen(true);
    else openAndroidDialog(props, props.mode === 'time' ? 'time' : 'date', props.value);
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={props.accessibilityLabel}
        accessibilityValue={{ text: props.accessibilityValue }}
        style={({ pressed }) => [props.style, pressed && styles.pressed]}
        onPress={handlePress}
      >
        {props.children}
      </Pressable>
      {isIosPickerOpen && <IosPicker {...props} onClose={() => setIsIosPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColors.scrim },
  dialog: { borderRadius: radii.sheet, paddingVertical: spacing.md },
});
