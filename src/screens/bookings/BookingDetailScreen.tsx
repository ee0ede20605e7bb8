import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ConfirmSheet,
  GradientCard,
  QueryContent,
  Row,
  ScreenLayout,
  Text,
} from '../../components/common';
import { useBooking, useCancelBooking } from '../../services/bookings';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

export function BookingDetailScreen({ route }: StaticScreenProps<{ bookingId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useFormatters();
  const query = useBooking(route.params.bookingId);
  const cancelBooking = useCancelBooking(route.params.bookingId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <ScreenLayout title={t('bookings.booking')}>
      <QueryContent query={query}>
        {({ room, ...booking }) => (
          <>
            <GradientCard gradient="booking">
              <Row>
                <Badge tone="inverse" label={t(`bookings.statuses.${booking.status}`)} />
              </Row>
              <Text variant="display" color="inverse">
                {formatTimeRange(booking.startsAt, booking.endsAt)}
              </Text>
              <Text variant="headline" color="inverse">
                {t(`bookings.roomTitles.${room.kind}`, { name: room.name })}
              </Text>
              <Text color="inverse">{joinDetails(formatDay(booking.date), room.location)}</Text>
            </GradientCard>
            {booking.canCancel && (
              <Button
                compact
                variant="destructive"
                label={t('bookings.cancel')}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </>
        )}
      </QueryContent>
      {isConfirming && (
        <ConfirmSheet
          title={t('bookings.cancelTitle')}
          message={t('bookings.cancelMessage')}
          confirmLabel={t('bookings.cancel')}
          cancelLabel={t('bookings.keep')}
          isDestructive
          mutation={cancelBooking}
          onConfirm={() => cancelBooking.submit(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}
