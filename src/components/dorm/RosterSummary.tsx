import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Card, Column, ProgressBar, Row, Text } from '../common';
import { NIGHT_STATUS_TONES } from './appearance';

const COUNTED_STATUSES = ['checkedIn', 'leave', 'absent', 'pending'] as const;

interface RosterSummaryProps {
  night: Pick<Schema<'DormRoster'>, 'totals' | 'opensAt' | 'closesAt' | 'isClosed'>;
  building: Schema<'DormBuilding'> | undefined;
}

export function RosterSummary({ night, building }: RosterSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, getNow } = useFormatters();
  const { totals, opensAt, closesAt, isClosed } = night;
  const accountedCount = totals.checkedIn + totals.leave;
  const expectedCount = accountedCount + totals.absent + totals.pending;

  function describeSchedule(): string {
    if (totals.notRequired > 0 && totals.absent + totals.pending === 0) return t('dorm.noCheckIn');
    if (isClosed) return t('dorm.closedAt', { time: formatTime(closesAt) });
    if (getNow() < Date.parse(opensAt))
      return t('dorm.checkInHours', { hours: formatTimeRange(opensAt, closesAt) });
    return t('dorm.closesAt', { time: formatTime(closesAt) });
  }

  return (
    <Card>
      <Row gap="sm" align="flex-start" wrap>
        {COUNTED_STATUSES.map(status => (
          <Column
            key={status}
            gap="none"
            style={styles.count}
            accessible
            aria-label={`${t(`dorm.statuses.${status}`)}: ${totals[status]}`}
          >
            <Text variant="title" color={NIGHT_STATUS_TONES[status]}>
              {totals[status]}
            </Text>
            <Text variant="small" color="muted">
              {t(`dorm.statuses.${status}`)}
            </Text>
          </Column>
        ))}
      </Row>
      <ProgressBar progress={accountedCount / expectedCount} label={t('dorm.accountedFor')} />
      <Text variant="small" color="muted">
        {joinDetails(
          describeSchedule(),
          building && t('dorm.bedsInUse', { used: building.residentCount, total: building.bedCount }),
        )}
      </Text>
    </Card>
  );
}

// A content-sized basis lets the counts wrap at large text sizes.
const styles = StyleSheet.create({ count: { flexGrow: 1, minWidth: '20%' } });
