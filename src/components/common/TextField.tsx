import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type RefCallback } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, spacing, useStyles, useTheme, type Palette } from '../../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaces `hint` while present. */
  error?: string;
  hint?: string;
}

/** A label above, and a hint or error below, any input. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }): ReactElement {
  const note = error || hint;
  return (
    <Column gap="sm">
      <Text variant="captionStrong">{label}</Text>
      {children}
      {!!note && (
        <Text variant="caption" color={error ? 'red' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </Column>
  );
}

interface InputProps extends Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  inputRef?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
}

function Input({ icon, trailing, isInvalid, inputRef, ...inputProps }: InputProps): ReactElement {
  const palette = useTheme();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useBottomSheetInternal(true) !== null;
  // Inside a sheet, only the sheet's own input moves it above the keyboard.
  const NativeInput = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        styles.box,
        isInSheet && styles.inSheet,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="muted" />}
      <NativeInput
        {...inputProps}
        ref={inputRef}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.mutedText}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'trailing' | 'isInvalid' | 'onFocus' | 'onBlur'>;

export function TextField({
  label,
  error,
  hint,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
      color="muted"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false, trailing: revealButton })}
        {...inputProps}
        aria-label={label}
        secureTextEntry={secureTextEntry && !isRevealed}
        isInvalid={!!error}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPath<Values>>,
  'control' | 'name' | 'rules'
> &
  TextFieldProps & {
    /** Refuses a blank value. */
    required?: boolean;
  };

/** A `TextField` bound to react-hook-form, which focuses the first invalid one on submit. */
export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactElement {
  const { control, name, rules, required, error, ...fieldProps } = props;
  const { t } = useTranslation();
  const message = t('common.required');
  const requiredRules = required ? { required: message, pattern: { value: /\S/, message } } : {};
  const { field, fieldState } = useController({ control, name, rules: { ...requiredRules, ...rules } });
  return (
    <TextField
      {...fieldProps}
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message ?? error}
    />
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="muted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      {...props}
      icon="search"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={60}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingRight: spacing.xs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    inSheet: { backgroundColor: palette.background },
    focused: { borderColor: palette.tones.blue.foreground },
    invalid: { borderColor: palette.tones.red.foreground },
    input: { flex: 1, minWidth: 0, minHeight: 50, paddingRight: 10, fontSize: 15, color: palette.text },
    multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  });
