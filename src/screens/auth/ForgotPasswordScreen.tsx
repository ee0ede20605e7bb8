import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthHeader } from '../../components/auth/AuthHeader';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { AccountNoField, SchoolCodeField } from '../../components/auth/credentialFields';
import { Button, ErrorBanner } from '../../components/common';
import { useRequestPasswordReset, type AccountKey } from '../../services/account';

function RequestSentView({ account }: { account: AccountKey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AuthLayout align="top">
      <AuthHeader
        icon="paper-plane"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage')}
      />
      <Button
        label={t('auth.haveActivationCode')}
        onPress={() => navigation.dispatch(StackActions.replace('Activation', account))}
      />
      <Button
        variant="secondary"
        label={t('auth.reset.backToSignIn')}
        onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
      />
    </AuthLayout>
  );
}

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<Partial<AccountKey> | undefined>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { schoolCode: '', accountNo: '', ...route.params },
  });
  const [submittedAccount, setSubmittedAccount] = useState<AccountKey | null>(null);
  const resetRequest = useRequestPasswordReset();
  const submitForm = handleSubmit(account =>
    resetRequest.submit(account, { onSuccess: () => setSubmittedAccount(account) }),
  );

  if (submittedAccount) return <RequestSentView account={submittedAccount} />;
  return (
    <AuthLayout align="top">
      <AuthHeader icon="lock-open" title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <SchoolCodeField control={control} name="schoolCode" />
      <AccountNoField control={control} name="accountNo" />
      <ErrorBanner error={resetRequest.error} />
      <Button label={t('auth.reset.submit')} isPending={resetRequest.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
