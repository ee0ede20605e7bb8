import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Badge, Card, Column, GradientCard, Icon, Row, Text } from '../common';

type BookingProps = { booking: Schema<'Booking'> };

const INACTIVE_STATUSES: Schema<'BookingStatus'>[] = ['rejected', 'cancelled', 'noShow'];

export function BookingHeaderCard({ booking }: BookingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useFormatters();
  const { room, status } = booking;
  return (
    <GradientCard gradient={INACTIVE_STATUSES.includes(status) ? 'frozen' : 'booking'}>
      <Row>
        <Badge tone="inverse" label={t(`bookings.statuses.${status}`)} />
      </Row>
      <Text variant="display" color="inverse">
        {formatTimeRange(booking.startsAt, booking.endsAt)}
      </Text>
      <Column gap="none">
        <Text variant="headline" color="inverse">
          {t(`bookings.roomTitles.${room.kind}`, { name: room.name })}
        </Text>
        <Text color="inverse">{joinDetails(formatDay(booking.date), room.location)}</Text>
      </Column>
    </GradientCard>
  );
}

/** The holder, for staff, and the purpose of a lab booking or the title of a lesson. */
export function BookingDetailsCard({ booking }: BookingProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { holder, isOwn, isLesson, purpose, repeatUntil, attendeeCount, room } = booking;
  if (isOwn && !purpose) return null;
  const lessonNote = repeatUntil
    ? t('bookings.lesson.weeklyUntil', { date: formatDate(repeatUntil) })
    : t('bookings.lesson.once');

  return (
    <Card>
      {!isOwn && (
        <Row>
          <Avatar name={holder.name} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{holder.name}</Text>
            <Text variant="caption" color="muted">
              {joinDetails(holder.accountNo, ...holder.classNames)}
            </Text>
          </Column>
        </Row>
      )}
      {!!purpose && (
        <Column gap="sm">
          <Text variant={isLesson ? 'bodyStrong' : 'body'}>{purpose}</Text>
          <Row gap="sm">
            <Icon name={isLesson ? 'repeat' : 'people-outline'} size={16} color="muted" />
            <Text variant="caption" color="muted">
              {isLesson
                ? lessonNote
                : t('bookings.lab.attendees', { attendeeCount, capacity: room.capacity })}
            </Text>
          </Row>
        </Column>
      )}
    </Card>
  );
}
