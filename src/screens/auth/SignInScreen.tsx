import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import {
  AccountNoField,
  CurrentPasswordField,
  SchoolCodeField,
} from '../../components/auth/credentialFields';
import { Banner, Button, Column, ErrorBanner, Logo, Row, Text } from '../../components/common';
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
  return (
    <Banner
      tone="red"
      icon="lock-closed-outline"
      message={t('auth.lockedCountdown', { countdown })}
      isLive={false}
    />
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const schoolCode = useAppSelector(state => state.preferences.lastSchoolCode);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    defaultValues: { schoolCode, accountNo: '', password: '' },
  });
  const signIn = useSignIn();
  const submitForm = handleSubmit(credentials => signIn.submit(credentials));
  const lockedUntil = signIn.error instanceof ApiError ? signIn.error.body.lockedUntil : undefined;
  const openScreen = (name: 'Activation' | 'ForgotPassword'): void =>
    navigation.navigate(name, { schoolCode: getValues('schoolCode'), accountNo: getValues('accountNo') });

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
      <SchoolCodeField control={control} name="schoolCode" onNext={() => setFocus('accountNo')} />
      <AccountNoField control={control} name="accountNo" onNext={() => setFocus('password')} />
      <CurrentPasswordField control={control} name="password" onSubmit={submitForm} />
      <Button
        variant="link"
        label={t('auth.forgotPassword')}
        style={styles.forgotPassword}
        onPress={() => openScreen('ForgotPassword')}
      />
      {lockedUntil ? <LockoutCountdown lockedUntil={lockedUntil} /> : <ErrorBanner error={signIn.error} />}
      <Button label={t('auth.signIn')} isPending={signIn.isPending} onPress={submitForm} />
      <Button
        variant="secondary"
        label={t('auth.haveActivationCode')}
        onPress={() => openScreen('Activation')}
      />
      <Row gap="xs" justify="space-between" wrap>
        <Button
          variant="link"
          icon="language"
          label={Object.values(LANGUAGE_NAMES).join(' · ')}
          onPress={() =>
            dispatch(updatePreferences({ language: getCurrentLanguage() === 'en' ? 'zh' : 'en' }))
          }
        />
        <Button
          variant="link"
          label={t('terminals.pairing.title')}
          onPress={() => navigation.navigate('TerminalPairing')}
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: spacing.md },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  name: { marginTop: spacing.sm, fontSize: 30 },
});
