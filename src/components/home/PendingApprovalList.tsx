import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { BookingRow } from '../bookings/BookingRow';
import { Badge, ListGroup, ListRow, SectionHeader } from '../common';
import { formatRequestTitle, OA_TYPE_ICONS } from '../oa/appearance';

/** The user's own lab bookings and requests that wait for a decision. */
export function PendingApprovalList({ home }: { home: Schema<'Home'> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { pendingBookings, pendingRequests } = home;
  if (pendingBookings.length + pendingRequests.length === 0) return null;
  const openList = (): void => navigation.navigate(pendingRequests.length > 0 ? 'OaRequests' : 'MyBookings');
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
        {pendingRequests.map(request => (
          <ListRow
            key={request.id}
            {...OA_TYPE_ICONS[request.type]}
            title={formatRequestTitle(t, request)}
            subtitle={`${formatDay(request.startsAt)} – ${formatDay(request.endsAt)}`}
            trailing={
              <Badge
                tone="amber"
                label={t('home.step', {
                  part: (request.currentStepIndex ?? 0) + 1,
                  total: request.steps.length,
                })}
              />
            }
            onPress={() => navigation.navigate('OaRequestDetail', { requestId: request.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
