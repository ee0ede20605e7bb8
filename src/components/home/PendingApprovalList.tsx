import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import type { Schema } from '../../types/api';
import { BookingRow } from '../bookings/BookingRow';
import { ListGroup, SectionHeader } from '../common';

/** The user's own lab bookings and requests that wait for a decision. */
export function PendingApprovalList({ home }: { home: Schema<'Home'> }): ReactElement | null {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { pendingBookings, pendingRequests } = home;
  if (pendingBookings.length + pendingRequests.length === 0) return null;
  const openList = (): void =>
    openScreen(pendingRequests.length > 0 ? { name: 'OaRequests' } : { name: 'MyBookings' });
  return (
    <>
      <SectionHeader
        title={t('home.waitingForApproval')}
        action={{ label: t('common.seeAll'), onPress: openList }}
      />
      <ListGroup>
        {pendingBookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </>
  );
}
