import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelBooking, useEndBooking, useManualCheckIn } from '../../services/bookings';
import { useCancelLesson } from '../../services/lessons';
import type { Schema } from '../../types/api';
import { ConfirmSheet, ListGroup, ListRow, showToast } from '../common';

interface BookingSheetProps {
  booking: Schema<'Booking'>;
  onClose(): void;
}

export function CancelBookingSheet({ booking, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const cancelBooking = useCancelBooking(booking.id);
  return (
    <ConfirmSheet
      title={t('bookings.cancelTitle')}
      message={t('bookings.cancelMessage')}
      confirmLabel={t('bookings.cancel')}
      cancelLabel={t('bookings.keep')}
      isDestructive
      mutation={cancelBooking}
      onConfirm={() => cancelBooking.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function CancelLessonSheet({ booking, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const cancelLesson = useCancelLesson(booking.id);
  const [includesLaterWeeks, setIncludesLaterWeeks] = useState(false);
  const hasLaterWeeks = booking.repeatUntil !== null && booking.repeatUntil > booking.date;
  return (
    <ConfirmSheet
      title={t('bookings.lesson.cancelTitle')}
      message={t('bookings.cancelMessage')}
      confirmLabel={t('bookings.lesson.cancel')}
      cancelLabel={t('bookings.lesson.keep')}
      isDestructive
      mutation={cancelLesson}
      onConfirm={() => cancelLesson.submit({ includesLaterWeeks }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {hasLaterWeeks && (
        <ListGroup>
          <ListRow
            title={t('bookings.lesson.thisWeek')}
            selection={{ role: 'radio', isSelected: !includesLaterWeeks }}
            onPress={() => setIncludesLaterWeeks(false)}
          />
          <ListRow
            title={t('bookings.lesson.laterWeeks')}
            selection={{ role: 'radio', isSelected: includesLaterWeeks }}
            onPress={() => setIncludesLaterWeeks(true)}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}

export function EndBookingSheet({ booking, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const endBooking = useEndBooking(booking.id);
  return (
    <ConfirmSheet
      title={t('bookings.end.title')}
      message={t('bookings.end.message')}
      confirmLabel={t('bookings.end.confirm')}
      cancelLabel={t('bookings.keep')}
      isDestructive
      mutation={endBooking}
      onConfirm={() => endBooking.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function ManualCheckInSheet({ booking, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const checkIn = useManualCheckIn(booking.id);
  const { name } = booking.holder;
  const finishCheckIn = (): void => {
    showToast(t('bookings.manualCheckIn.done', { name }));
    onClose();
  };
  return (
    <ConfirmSheet
      title={t('bookings.manualCheckIn.title', { name })}
      message={t('bookings.manualCheckIn.message', { roomName: booking.room.name })}
      confirmLabel={t('bookings.manualCheckIn.confirm')}
      mutation={checkIn}
      onConfirm={() => checkIn.submit(undefined, { onSuccess: finishCheckIn })}
      onClose={onClose}
    />
  );
}
