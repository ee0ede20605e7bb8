import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Avatar, Button, ListGroup, ListRow, Text } from '../common';

/** Few enough that a sheet's buttons stay in view. */
const COLLAPSED_ROW_COUNT = 4;

/** The bookings that closing a room or a range of dates would cancel. */
export function AffectedBookingList({ items, totalCount }: Schema<'AffectedBookings'>): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  const isCollapsed = visibleItems.length < items.length;
  return (
    <>
      <Text color="muted">{t('admin.closures.affected', { count: totalCount })}</Text>
      <ListGroup>
        {visibleItems.map(({ id, holder, room, startsAt, endsAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={holder.name} />}
            title={holder.name}
            subtitle={joinDetails(room.name, formatPeriod(startsAt, endsAt))}
          />
        ))}
      </ListGroup>
      {isCollapsed && (
        <Button variant="link" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
      {!isCollapsed && totalCount > items.length && (
        <Text variant="caption" color="muted" centered>
          {t('admin.closures.more', { remainingCount: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}
