import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type GradientName } from '../../theme';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner, Button, Column, GradientCard, Icon, Row, Text } from '../common';

const GRADIENTS: Record<Schema<'DormNightStatus'>, GradientName> = {
  pending: 'booking',
  checkedIn: 'card',
  leave: 'signIn',
  absent: 'alert',
  notRequired: 'frozen',
};

interface TonightCardProps {
  tonight: Schema<'DormTonight'>;
  isTerminalAvailable: boolean;
}

export function TonightCard({ tonight, isTerminalAvailable }: TonightCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { status, at, leaveEndsAt, canCheckIn } = tonight;
  const message = t(`dorm.tonightMessages.${status}`, {
    opensAt: formatTime(tonight.opensAt),
    closesAt: formatTime(tonight.closesAt),
    time: at && formatTime(at),
    leaveEnd: leaveEndsAt && `${formatDate(leaveEndsAt)} ${formatTime(leaveEndsAt)}`,
  });

  return (
    <>
      <GradientCard gradient={GRADIENTS[status]} style={styles.card}>
        <Row gap="sm">
          <Icon name="moon" size={15} color="inverse" />
          <Text variant="captionStrong" color="inverse">
            {t('dorm.tonightDate', { date: formatDate(tonight.date) })}
          </Text>
        </Row>
        <Column gap="xs">
          <Text variant="title" color="inverse">
            {t(`dorm.tonightTitles.${status}`)}
          </Text>
          <Text color="inverse">{message}</Text>
        </Column>
        {canCheckIn && isTerminalAvailable && (
          <Button
            compact
            variant="inverse"
            icon="scan"
            label={t('dorm.scan')}
            onPress={() => navigation.navigate('CheckIn', { method: 'scan' })}
          />
        )}
      </GradientCard>
      {canCheckIn && !isTerminalAvailable && (
        <Banner tone="amber" icon="cloud-offline-outline" message={t('dorm.terminalUnavailable')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
