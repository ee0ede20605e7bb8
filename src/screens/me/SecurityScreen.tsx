import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { useDeviceSessions, useRevokeDeviceSession } from '../../services/security';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

type DeviceSession = Schema<'DeviceSession'>;

function DeviceRow({ session, onRevoke }: { session: DeviceSession; onRevoke(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormatters();
  const { deviceName, isCurrent } = session;
  const activity = isCurrent
    ? t('me.devices.signedInOn', { date: formatDate(session.signedInAt) })
    : t('me.devices.lastActive', { time: formatRelativeTime(session.lastActiveAt) });
  return (
    <ListRow
      icon="phone-portrait"
      tone={isCurrent ? 'green' : 'neutral'}
      title={deviceName}
      subtitle={joinDetails(activity, session.hasBiometricKey && t('me.biometrics.title'))}
      trailing={isCurrent && <Badge tone="green" label={t('me.devices.current')} />}
      action={
        !isCurrent && (
          <IconButton
            icon="log-out-outline"
            color="red"
            label={t('me.devices.revoke', { deviceName })}
            onPress={onRevoke}
          />
        )
      }
    />
  );
}

function RevokeSheet({ session, onClose }: { session: DeviceSession; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const revocation = useRevokeDeviceSession(session.id);
  return (
    <ConfirmSheet
      title={t('me.devices.revokeTitle', { deviceName: session.deviceName })}
      message={t('me.devices.revokeMessage')}
      confirmLabel={t('me.signOut')}
      isDestructive
      mutation={revocation}
      onConfirm={() => revocation.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessions = useDeviceSessions();
  const [selectedSession, setSelectedSession] = useState<DeviceSession | null>(null);

  const header = (
    <>
      <ListGroup>
        <ListRow
          icon="key"
          tone="amber"
          title={t('me.password.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
      </ListGroup>
      <SectionHeader title={t('me.devices.title')} />
    </>
  );
  return (
    <ScreenLayout title={t('me.security')}>
      <QueryContent query={sessions} skeleton="rows" header={header}>
        {items => (
          <>
            <ListGroup>
              {items.map(session => (
                <DeviceRow key={session.id} session={session} onRevoke={() => setSelectedSession(session)} />
              ))}
            </ListGroup>
            <Text variant="caption" color="muted">
              {t('me.devices.hint')}
            </Text>
          </>
        )}
      </QueryContent>
      {selectedSession && <RevokeSheet session={selectedSession} onClose={() => setSelectedSession(null)} />}
    </ScreenLayout>
  );
}
