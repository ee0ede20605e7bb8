import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingRow } from '../../components/bookings/BookingRow';
import { NoShowBanner } from '../../components/bookings/NoShowBanner';
import { QueryList, ScreenLayout, SegmentedControl } from '../../components/common';
import { useBookings, useNoShowSummary } from '../../services/bookings';

const PERIODS = ['upcoming', 'past'] as const;

export function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noShows = useNoShowSummary().data;
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const query = useBookings(period);
  const options = PERIODS.map(value => ({ value, label: t(`bookings.periods.${value}`) }));

  return (
    <ScreenLayout title={t('bookings.myBookings')}>
      <QueryList
        query={query}
        items={query.data}
        header={
          <>
            <SegmentedControl options={options} value={period} onChange={setPeriod} />
            {noShows && <NoShowBanner noShows={noShows} />}
          </>
        }
        empty={{
          icon: 'calendar',
          tone: 'violet',
          title: t(`bookings.noBookings.${period}`),
          message: t('bookings.noBookingsMessage'),
          action: {
            label: t('bookings.findRoom'),
            onPress: () => navigation.navigate('PianoRooms', undefined, { pop: true }),
          },
        }}
        getKey={booking => booking.id}
        renderItem={booking => <BookingRow booking={booking} />}
      />
    </ScreenLayout>
  );
}
