import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { HeroCard } from './HeroCard';
import { NextBookingCard } from './NextBookingCard';
import { summarizeCard, summarizeDorm, summarizeHealth, summarizeNotices } from './summaries';
import { SummaryCards } from './SummaryCards';

export function StudentHome({ home }: { home: Schema<'Home'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const openRooms = (): void => navigation.navigate('PianoRooms');
  const summaries = [
    summarizeHealth(home, formatters),
    summarizeCard(home, formatters),
    summarizeNotices(home),
    ...(home.dorm ? [summarizeDorm(home.dorm, formatters)] : []),
  ];
  return (
    <>
      {home.nextBooking ? (
        <NextBookingCard booking={home.nextBooking} />
      ) : (
        <HeroCard
          gradient="booking"
          icon="musical-notes"
          caption={t('home.nextBooking')}
          title={t('home.noBooking')}
          subtitle={t('home.noBookingMessage')}
          onPress={openRooms}
          action={{ label: t('home.findRoom'), onPress: openRooms }}
        />
      )}
      <SummaryCards summaries={summaries} />
    </>
  );
}
