import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, useTheme, type Palette } from '../../theme';
import type { Option } from './SegmentedControl';
import { Field, type FieldProps } from './TextField';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Shown while `value` is null. */
  placeholder?: string;
}

/** The platform's picker: a dropdown on Android, a wheel on iOS. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { options, value, onChange, placeholder, ...fieldProps } = props;
  const styles = useStyles(buildStyles);
  const palette = useTheme();
  return (
    <Field {...fieldProps}>
      <View style={styles.box}>
        <Picker<Value | ''>
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value ?? ''}
          onValueChange={nextValue => nextValue !== '' && onChange(nextValue)}
          dropdownIconColor={palette.mutedText}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {value === null && <Picker.Item value="" label={placeholder} style={styles.item} />}
          {options.map(option => (
            <Picker.Item key={option.value} value={option.value} label={option.label} style={styles.item} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      paddingHorizontal: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      overflow: 'hidden',
    },
    picker: {
      minHeight: 50,
      borderWidth: 0,
      fontSize: 15,
      color: palette.text,
      backgroundColor: palette.card,
    },
    wheel: { height: 132, fontSize: 17, color: palette.text },
    item: { fontSize: 15, color: palette.text, backgroundColor: palette.card },
  });
