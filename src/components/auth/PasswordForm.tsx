import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormTextField } from '../common';

interface PasswordFormProps {
  submitLabel: string;
  /** The write that `onSubmit` starts, for its pending state and refusal. */
  mutation: { isPending: boolean; error: unknown };
  onSubmit(password: string): void;
}

/** Asks the signed-in user for their current password. */
export function PasswordForm({ submitLabel, mutation, onSubmit }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const submitForm = handleSubmit(({ password }) => onSubmit(password));
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        required
        label={t('auth.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        secureTextEntry
        maxLength={128}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel} isPending={mutation.isPending} onPress={submitForm} />
    </>
  );
}
