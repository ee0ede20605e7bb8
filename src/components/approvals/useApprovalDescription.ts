import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

const TYPE_TONES = { lab: 'teal', leave: 'orange', purchase: 'violet', repair: 'blue' } as const;

export interface ApprovalDescription {
  requester: Schema<'UserSummary'>;
  createdAt: string;
  badge: { label: string; tone: Tone };
  title: string;
  details: string;
  openDetail(): void;
}

/** Presents a lab booking and an OA request in one shape. */
export function useApprovalDescription(approval: Schema<'Approval'>): ApprovalDescription {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const type = approval.kind === 'lab' ? 'lab' : approval.request.type;
  const badge = { label: t(`approvals.types.${type}`), tone: TYPE_TONES[type] };

  if (approval.kind === 'lab') {
    const { id, holder, createdAt, room, startsAt, endsAt, purpose, attendeeCount } = approval.booking;
    return {
      requester: holder,
      createdAt,
      badge,
      title: joinDetails(room.name, formatPeriod(startsAt, endsAt)),
      details: joinDetails(t('bookings.lab.attendees', { attendeeCount, capacity: room.capacity }), purpose),
      openDetail: () => navigation.navigate('BookingDetail', { bookingId: id }),
    };
  }

  const { id, requester, createdAt, startsAt, endsAt, reason, dormNightCount } = approval.request;
  const period = formatPeriod(startsAt, endsAt);
  const dormNights = dormNightCount > 0 && t('approvals.dormNights', { count: dormNightCount });
  return {
    requester,
    createdAt,
    badge,
    title: type === 'leave' ? period : reason,
    details: type === 'leave' ? joinDetails(dormNights, reason) : period,
    openDetail: () => navigation.navigate('OaRequestDetail', { requestId: id }),
  };
}
