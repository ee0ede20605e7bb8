import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

interface IdentifierFieldProps<Values extends FieldValues> extends CredentialFieldProps<Values> {
  /** Called by the keyboard's Next key. */
  onNext?(): void;
}

interface PasswordFieldProps<Values extends FieldValues> extends CredentialFieldProps<Values> {
  label?: string;
  error?: string;
  /** Called by the keyboard's return key. */
  onSubmit?(): void;
}

export function SchoolCodeField<Values extends FieldValues>({
  onNext,
  ...props
}: IdentifierFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      required
      label={t('auth.schoolCode')}
      icon="school-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={32}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
    />
  );
}

export function AccountNoField<Values extends FieldValues>({
  onNext,
  ...props
}: IdentifierFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      required
      label={t('auth.accountNo')}
      icon="person-outline"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      maxLength={32}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
    />
  );
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { label = t('auth.password'), onSubmit, ...fieldProps } = props;
  return (
    <FormTextField
      {...fieldProps}
      rules={{ required: t('common.required') }}
      label={label}
      icon="lock-closed-outline"
      autoComplete="current-password"
      secureTextEntry
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType={onSubmit && 'go'}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const { label = t('auth.newPassword'), onSubmit, ...fieldProps } = props;
  const message = t('auth.newPasswordTooShort', { minLength: MIN_PASSWORD_LENGTH });
  return (
    <FormTextField
      {...fieldProps}
      rules={{ required: message, minLength: { value: MIN_PASSWORD_LENGTH, message } }}
      label={label}
      hint={t('auth.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
      icon="lock-closed-outline"
      autoComplete="new-password"
      secureTextEntry
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}
