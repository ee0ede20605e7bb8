import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { Button } from '../common';

/** After check-in, another scan is useful only where it unlocks the door. */
export function hasCheckInButtons({
  isOwn,
  status,
  terminalStatus,
  hasDoorLock,
}: Schema<'Booking'>): boolean {
  if (!isOwn || terminalStatus === 'none') return false;
  return status === 'confirmed' || (status === 'checkedIn' && hasDoorLock);
}

/** Disabled until check-in opens, and while the terminal is offline. */
export function CheckInButtons({ booking }: { booking: Schema<'Booking'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !booking.canCheckIn || booking.terminalStatus !== 'online';
  return (
    <>
      <Button
        icon="qr-code-outline"
        label={booking.status === 'checkedIn' ? t('bookings.unlockAgain') : t('bookings.scanCode')}
        disabled={isDisabled}
        onPress={() => navigation.navigate('CheckIn', { method: 'scan' })}
      />
      {booking.hasBeacon && (
        <Button
          variant="secondary"
          icon="bluetooth"
          label={t('bookings.scanBeacon')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('CheckIn', { method: 'beacon' })}
        />
      )}
    </>
  );
}
