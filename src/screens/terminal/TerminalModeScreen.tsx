import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { StatusView } from '../../components/common';
import { CheckInDisplay } from '../../components/terminal/CheckInDisplay';
import { FullScreenLayout } from '../../components/terminal/FullScreenLayout';
import { PaymentCounter } from '../../components/terminal/PaymentCounter';
import { useDevice } from '../../device/DeviceContext';
import { useTerminalSession, type TerminalCredentials } from '../../services/terminalMode';
import { selectIsOnline, useAppSelector } from '../../store';
import { useTheme } from '../../theme';

export function TerminalModeScreen({ credentials }: { credentials: TerminalCredentials }): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const { keepAwake } = useDevice();
  const { client, currentCode, displayQuery } = useTerminalSession(credentials);
  const isOnline = useAppSelector(selectIsOnline) && currentCode !== null;
  const display = displayQuery.data;
  useEffect(() => keepAwake.activate(), [keepAwake]);

  if (!display || currentCode === undefined) {
    return (
      <FullScreenLayout>
        <StatusView
          icon={isOnline ? 'hardware-chip' : 'cloud-offline'}
          tone={isOnline ? 'teal' : 'amber'}
          title={isOnline ? t('terminals.mode.connecting') : t('terminals.unavailable')}
          message={isOnline ? undefined : t('terminals.mode.reconnecting')}
        >
          <ActivityIndicator color={palette.mutedText} />
        </StatusView>
      </FullScreenLayout>
    );
  }
  if (display.purpose === 'unassigned') {
    return (
      <FullScreenLayout>
        <StatusView
          icon="hardware-chip"
          tone="teal"
          title={display.title}
          message={t('terminals.mode.unassigned')}
        />
      </FullScreenLayout>
    );
  }
  if (display.purpose === 'payment')
    return <PaymentCounter client={client} display={display} isOnline={isOnline} />;
  return <CheckInDisplay display={display} currentCode={isOnline ? currentCode : null} />;
}
