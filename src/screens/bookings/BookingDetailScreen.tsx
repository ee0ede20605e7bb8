import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { RejectSheet } from '../../components/approvals/RejectSheet';
import {
  CancelBookingSheet,
  CancelLessonSheet,
  EndBookingSheet,
  ManualCheckInSheet,
} from '../../components/bookings/BookingActionSheets';
import { BookingBanner } from '../../components/bookings/BookingBanner';
import { buildBookingSteps } from '../../components/bookings/bookingSteps';
import { BookingDetailsCard, BookingHeaderCard } from '../../components/bookings/BookingSummary';
import { CheckInButtons, hasCheckInButtons } from '../../components/bookings/CheckInButtons';
import { useDeadlineRefetch } from '../../components/bookings/useDeadlineRefetch';
import {
  Button,
  ErrorBanner,
  getVisibleData,
  QueryContent,
  ScreenLayout,
  SectionHeader,
  Timeline,
} from '../../components/common';
import { useDecideApproval } from '../../services/approvals';
import { useBooking } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

type SheetName = 'cancelBooking' | 'cancelLesson' | 'end' | 'manualCheckIn' | 'reject';

function BookingContent(props: {
  booking: Schema<'Booking'>;
  onOpenSheet(name: SheetName): void;
}): ReactElement {
  const { booking, onOpenSheet } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      <BookingHeaderCard booking={booking} />
      <BookingBanner booking={booking} />
      <BookingDetailsCard booking={booking} />
      <SectionHeader title={t('bookings.progress')} />
      <Timeline steps={buildBookingSteps({ booking, t, formatters })} />
      {booking.canCancel && (
        <Button
          compact
          variant="destructive"
          label={booking.isLesson ? t('bookings.lesson.cancel') : t('bookings.cancel')}
          onPress={() => onOpenSheet(booking.isLesson ? 'cancelLesson' : 'cancelBooking')}
        />
      )}
      {booking.canEnd && (
        <Button
          compact
          variant="destructive"
          label={t('bookings.end.open')}
          onPress={() => onOpenSheet('end')}
        />
      )}
    </>
  );
}

export function BookingDetailScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const booking = getVisibleData(query);
  useDeadlineRefetch(query, booking ? [booking] : []);
  const decide = useDecideApproval();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function renderFooter(): ReactElement | null {
    if (!booking) return null;
    if (booking.canDecide || decide.error) {
      return (
        <>
          <ErrorBanner error={decide.error} />
          {booking.canDecide && (
            <DecisionButtons
              isApproving={decide.isPending}
              onApprove={() => decide.submit({ kind: 'lab', id: booking.id, decision: 'approved' })}
              onReject={() => setOpenSheet('reject')}
            />
          )}
        </>
      );
    }
    if (booking.canCheckInManually) {
      return (
        <Button label={t('bookings.manualCheckIn.open')} onPress={() => setOpenSheet('manualCheckIn')} />
      );
    }
    return hasCheckInButtons(booking) ? <CheckInButtons booking={booking} /> : null;
  }

  return (
    <ScreenLayout
      title={booking?.isLesson ? t('bookings.lesson.label') : t('bookings.booking')}
      footer={renderFooter()}
    >
      <QueryContent query={query}>
        {data => <BookingContent booking={data} onOpenSheet={setOpenSheet} />}
      </QueryContent>
      {booking && (
        <>
          {openSheet === 'cancelBooking' && <CancelBookingSheet booking={booking} onClose={closeSheet} />}
          {openSheet === 'cancelLesson' && <CancelLessonSheet booking={booking} onClose={closeSheet} />}
          {openSheet === 'end' && <EndBookingSheet booking={booking} onClose={closeSheet} />}
          {openSheet === 'manualCheckIn' && <ManualCheckInSheet booking={booking} onClose={closeSheet} />}
          {openSheet === 'reject' && (
            <RejectSheet approval={{ kind: 'lab', id: booking.id, booking }} onClose={closeSheet} />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
