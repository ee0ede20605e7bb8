import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrentPasswordField, NewPasswordField } from '../../components/auth/credentialFields';
import { Banner, Button, ErrorBanner, ScreenContent, ScreenLayout, showToast } from '../../components/common';
import { getErrorCode } from '../../services/api/errors';
import { useChangePassword } from '../../services/security';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const change = useChangePassword();
  const isWrongPassword = getErrorCode(change.error) === 'WRONG_PASSWORD';

  const finishChange = (): void => {
    showToast(t('me.password.changed'));
    navigation.goBack();
  };
  const submitForm = handleSubmit(values => change.submit(values, { onSuccess: finishChange }));

  return (
    <ScreenLayout
      title={t('me.password.title')}
      footer={<Button label={t('me.password.submit')} isPending={change.isPending} onPress={submitForm} />}
    >
      <ScreenContent>
        <CurrentPasswordField
          control={control}
          name="currentPassword"
          label={t('me.password.current')}
          error={isWrongPassword ? t('auth.errors.WRONG_PASSWORD') : undefined}
        />
        <NewPasswordField control={control} name="newPassword" onSubmit={submitForm} />
        {!isWrongPassword && <ErrorBanner error={change.error} />}
        <Banner tone="blue" icon="information-circle-outline" message={t('me.password.notice')} />
      </ScreenContent>
    </ScreenLayout>
  );
}
