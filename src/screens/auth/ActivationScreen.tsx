import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthHeader } from '../../components/auth/AuthHeader';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AccountNoField, NewPasswordField, SchoolCodeField } from '../../components/auth/credentialFields';
import { Button, ErrorBanner, FormTextField } from '../../components/common';
import { useActivateAccount, type AccountKey } from '../../services/account';

const CODE_LENGTH = 12;

function isCompleteCode(code: string): boolean {
  return code.normalize('NFKC').replace(/[^a-z0-9]/gi, '').length === CODE_LENGTH;
}

export function ActivationScreen({
  route,
}: StaticScreenProps<Partial<AccountKey> | undefined>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { schoolCode: '', accountNo: '', ...route.params, activationCode: '', password: '' },
  });
  const activation = useActivateAccount();
  const submitForm = handleSubmit(values => activation.submit(values));

  return (
    <AuthLayout align="top">
      <AuthHeader icon="key" title={t('auth.activation.title')} message={t('auth.activation.message')} />
      <SchoolCodeField control={control} name="schoolCode" />
      <AccountNoField control={control} name="accountNo" />
      <FormTextField
        control={control}
        name="activationCode"
        rules={{ validate: code => isCompleteCode(code) || t('auth.activation.codeIncomplete') }}
        label={t('auth.activation.code')}
        placeholder="XXXX-XXXX-XXXX"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        maxLength={40}
      />
      <NewPasswordField control={control} name="password" onSubmit={submitForm} />
      <ErrorBanner error={activation.error} />
      <Button label={t('auth.activation.submit')} isPending={activation.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
