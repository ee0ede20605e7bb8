import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, ListGroup, ListRow, Text } from '../common';

/** The bookings that closing a room or a range of dates would cancel. */
export function AffectedBookingList({ items, totalCount }: Schema<'AffectedBookings'>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  return (
    <>
      <Text color="muted">{t('admin.closures.affected', { count: totalCount })}</Text>
      <ListGroup>
        {items.map(({ id, holder, room, startsAt, endsAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={holder.name} />}
            title={holder.name}
            subtitle={joinDetails(room.name, formatPeriod(startsAt, endsAt))}
          />
        ))}
      </ListGroup>
      {totalCount > items.length && (
        <Text variant="caption" color="muted" centered>
          {t('admin.closures.more', { remainingCount: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}
