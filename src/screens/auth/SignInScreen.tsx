import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Banner, Button, Column, ErrorBanner, FormTextField, Logo, Text } from '../../components/common';
import { getCurrentLanguage, LANGUAGE_NAMES } from '../../i18n';
import { useSignIn } from '../../services/account';
import { ApiError } from '../../services/api/errors';
import { useAppDispatch, useAppSelector } from '../../store';
import { updatePreferences } from '../../store/slices/preferencesSlice';
import { spacing } from '../../theme';
import { useNow } from '../../utils/useFormatters';

function LockoutCountdown({ lockedUntil }: { lockedUntil: string }): ReactElement | null {
  const { t } = useTranslation();
  const remainingMs = Date.parse(lockedUntil) - useNow(1000);
  if (remainingMs <= 0) return null;
  const countdown = new Date(remainingMs).toISOString().slice(14, 19);
  return <Banner tone="red" icon="lock-closed-outline" message={t('auth.lockedCountdown', { countdown })} />;
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schoolCode = useAppSelector(state => state.preferences.lastSchoolCode);
  const { control, handleSubmit } = useForm({ defaultValues: { schoolCode, accountNo: '', password: '' } });
  const signIn = useSignIn();
  const submitForm = handleSubmit(credentials => signIn.submit(credentials));
  const lockedUntil = signIn.error instanceof ApiError ? signIn.error.body.lockedUntil : undefined;

  return (
    <AuthLayout>
      <Column align="center" gap="sm" style={styles.brand}>
        <Logo size={84} />
        <Text role="heading" variant="display" style={styles.name}>
          Campanile
        </Text>
        <Text color="muted" centered>
          {t('auth.tagline')}
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="schoolCode"
        required
        label={t('auth.schoolCode')}
        icon="school-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={32}
      />
      <FormTextField
        control={control}
        name="accountNo"
        required
        label={t('auth.accountNo')}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        maxLength={32}
      />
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
      {lockedUntil ? <LockoutCountdown lockedUntil={lockedUntil} /> : <ErrorBanner error={signIn.error} />}
      <Button label={t('auth.signIn')} isPending={signIn.isPending} onPress={submitForm} />
      <Button
        variant="link"
        icon="language"
        label={Object.values(LANGUAGE_NAMES).join(' · ')}
        onPress={() => dispatch(updatePreferences({ language: getCurrentLanguage() === 'en' ? 'zh' : 'en' }))}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: spacing.md },
  name: { marginTop: spacing.sm, fontSize: 30 },
});
