import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoShowSummary } from '../../services/bookings';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Banner } from '../common';
import { hasCheckInButtons } from './CheckInButtons';
import { NoShowBanner } from './NoShowBanner';

type BookingProps = { booking: Schema<'Booking'> };

function OwnNoShowBanner(): ReactElement | null {
  const noShows = useNoShowSummary().data;
  return noShows ? <NoShowBanner noShows={noShows} /> : null;
}

function CheckInBanner({ booking }: BookingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const times = {
    opensAt: formatTime(booking.checkInOpensAt),
    closesAt: formatTime(booking.checkInClosesAt),
    endsAt: formatTime(booking.endsAt),
  };
  if (booking.terminalStatus === 'offline' && hasCheckInButtons(booking)) {
    return (
      <Banner tone="amber" icon="cloud-offline-outline" message={t('bookings.banners.terminalOffline')} />
    );
  }
  if (booking.status === 'checkedIn') {
    return (
      <Banner tone="green" icon="checkmark-circle-outline" message={t('bookings.banners.checkedIn', times)} />
    );
  }
  if (booking.terminalStatus === 'none') {
    const message = booking.isLesson
      ? t('bookings.banners.noTerminalForLesson')
      : t('bookings.banners.noTerminal', times);
    return <Banner tone="blue" icon="information-circle-outline" message={message} />;
  }
  return booking.canCheckIn ? (
    <Banner tone="green" icon="timer-outline" message={t('bookings.banners.checkInOpen', times)} />
  ) : (
    <Banner tone="blue" icon="time-outline" message={t('bookings.banners.checkInLater', times)} />
  );
}

/** What the viewer needs to know about the booking now. */
export function BookingBanner({ booking }: BookingProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, noShowExcuse } = booking;
  if (noShowExcuse) {
    return (
      <Banner
        tone="blue"
        icon="information-circle-outline"
        message={t(`bookings.noShows.excuses.${noShowExcuse}`)}
      />
    );
  }
  if (booking.canCheckInManually) {
    return <Banner tone="amber" icon="hand-left-outline" message={t('bookings.banners.manualCheckIn')} />;
  }
  if (!booking.isOwn) return null;
  if (status === 'pending')
    return <Banner tone="amber" icon="hourglass-outline" message={t('bookings.banners.pending')} />;
  if (status === 'noShow') return <OwnNoShowBanner />;
  return status === 'confirmed' || status === 'checkedIn' ? <CheckInBanner booking={booking} /> : null;
}
