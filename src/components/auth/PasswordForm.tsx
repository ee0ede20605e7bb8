import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ErrorBanner } from '../common';
import { CurrentPasswordField } from './credentialFields';

interface PasswordFormProps {
  submitLabel: string;
  /** The write that `onSubmit` starts, for its pending state and refusal. */
  mutation: { isPending: boolean; error: unknown };
  onSubmit(password: string): void;
}

/** Asks the signed-in user for their current password. */
export function PasswordForm({ submitLabel, mutation, onSubmit }: PasswordFormProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { password: '' } });
  const submitForm = handleSubmit(({ password }) => onSubmit(password));
  return (
    <>
      <CurrentPasswordField control={control} name="password" onSubmit={submitForm} />
      <ErrorBanner error={mutation.error} />
      <Button label={submitLabel} isPending={mutation.isPending} onPress={submitForm} />
    </>
  );
}
