import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../services/account';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, ListRow, Text } from '../common';
import { NightStatusBadge } from './NightStatusBadge';

interface RosterEntryRowProps {
  entry: Schema<'DormRosterEntry'>;
  canMark: boolean;
  onPress(): void;
}

export function RosterEntryRow({ entry, canMark, onPress }: RosterEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles(buildStyles);
  const { student, bed, status, at, markedBy, leaveEndsAt, hasPendingLeave } = entry;

  function describeStatus(): string | null {
    if (status === 'leave') return leaveEndsAt && t('dorm.leaveUntil', { date: formatDate(leaveEndsAt) });
    if (markedBy)
      return markedBy.id === user.id ? t('dorm.markedByYou') : t('dorm.markedBy', { name: markedBy.name });
    if (at) return formatTime(at);
    return hasPendingLeave ? t('dorm.leavePending') : null;
  }

  const markPrompt = (
    <View style={styles.markPrompt}>
      <Text variant="captionStrong" color="muted">
        {t('dorm.mark')}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={joinDetails(t('dorm.bed', { bed }), describeStatus())}
      trailing={canMark && status === 'pending' ? markPrompt : <NightStatusBadge {...entry} />}
      onPress={onPress}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    markPrompt: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: palette.border,
    },
  });
