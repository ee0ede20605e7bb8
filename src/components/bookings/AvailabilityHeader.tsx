import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { DateStrip, ListGroup, ListRow, Row, Text } from '../common';
import { NoShowBanner } from './NoShowBanner';
import { SlotLegend } from './SlotGrid';

interface AvailabilityHeaderProps {
  kind: Schema<'RoomKind'>;
  availability: Schema<'Availability'>;
  date: string;
  onChangeDate(date: string): void;
}

export function AvailabilityHeader({
  kind,
  availability,
  date,
  onChangeDate,
}: AvailabilityHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getSchoolDate();
  const { bookableDates, canReserveLesson, heldBookingCount, maxBookingCount, noShows } = availability;

  return (
    <>
      <DateStrip dates={bookableDates.filter(day => day >= today)} value={date} onChange={onChangeDate} />
      {kind === 'piano' && noShows.blockedUntil && <NoShowBanner noShows={noShows} />}
      {canReserveLesson && (
        <ListGroup>
          <ListRow
            icon="people"
            tone="blue"
            title={t('bookings.dayList.open')}
            subtitle={t('bookings.dayList.openHint')}
            onPress={() => navigation.navigate('DayBookings', { kind, date })}
          />
        </ListGroup>
      )}
      <Row wrap justify="space-between" gap="xs">
        <SlotLegend />
        <Text variant="small" color="muted">
          {canReserveLesson
            ? t('bookings.lesson.hint')
            : t(`bookings.held.${kind}`, { held: heldBookingCount, limit: maxBookingCount })}
        </Text>
      </Row>
    </>
  );
}
