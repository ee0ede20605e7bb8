import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, Row, ScreenContent, ScreenLayout, Text } from '../../components/common';
import { TerminalForm } from '../../components/terminal/TerminalForm';
import { TerminalKeyCard } from '../../components/terminal/TerminalKeyCard';
import { useRegisterTerminal } from '../../services/terminals';

export function RegisterTerminalScreen({
  route,
}: StaticScreenProps<{ roomId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registration = useRegisterTerminal();
  const credentials = registration.data;

  if (!credentials) {
    return (
      <TerminalForm
        title={t('terminals.admin.register')}
        submitLabel={t('terminals.form.register')}
        roomId={route.params?.roomId}
        mutation={registration}
        onSubmit={registration.submit}
      />
    );
  }

  const openDetail = (): void =>
    navigation.dispatch(StackActions.replace('TerminalDetail', { terminalId: credentials.terminalId }));
  return (
    <ScreenLayout
      title={t('terminals.admin.register')}
      footer={<Button label={t('common.done')} onPress={openDetail} />}
    >
      <ScreenContent>
        <Row>
          <IconTile icon="checkmark-circle" tone="green" size={52} />
          <Text role="heading" variant="figure">
            {t('terminals.key.registered')}
          </Text>
        </Row>
        <Text color="muted">{t('terminals.key.registeredMessage')}</Text>
        <TerminalKeyCard credentials={credentials} />
      </ScreenContent>
    </ScreenLayout>
  );
}
