import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LessonRepeatField, listWeeklyDates } from '../../components/bookings/LessonRepeatField';
import { parseSlotParams, type SlotParams } from '../../components/bookings/slotRange';
import { SlotRangeFields } from '../../components/bookings/SlotRangeFields';
import {
  Badge,
  Banner,
  Button,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionHeader,
} from '../../components/common';
import { useAvailability } from '../../services/bookings';
import { useCreateLesson, useLessonOccurrences } from '../../services/lessons';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

const MAX_TITLE_LENGTH = 80;

function ConflictList({ conflicts }: { conflicts: Schema<'LessonOccurrence'>[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionHeader title={t('bookings.lesson.conflicts')} />
      <ListGroup>
        {conflicts.map(({ date, state }) => (
          <ListRow
            key={date}
            title={formatDate(date)}
            trailing={
              <Badge
                tone="amber"
                label={state === 'reserved' ? t('bookings.slotStates.reserved') : t('bookings.schoolClosed')}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

export function LessonFormScreen({
  route,
}: StaticScreenProps<SlotParams & { kind: Schema<'RoomKind'> }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [slotRange, setSlotRange] = useState(() => parseSlotParams(route.params));
  const [pickedWeekCount, setPickedWeekCount] = useState(1);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { title: '' } });
  const query = useAvailability(route.params.kind, slotRange.date, { keepsPreviousDate: true });
  const createLesson = useCreateLesson();

  const weeklyDates = listWeeklyDates(slotRange.date, query.data?.lastLessonDate ?? slotRange.date);
  const weekCount = Math.min(pickedWeekCount, weeklyDates.length);
  const plan = { ...slotRange, repeatUntil: weekCount > 1 ? weeklyDates[weekCount - 1] : undefined };
  const occurrences = useLessonOccurrences(plan);
  const conflicts = occurrences.data?.filter(({ state }) => state !== 'available') ?? [];
  const lessonCount = weekCount - conflicts.length;

  const saveLesson = handleSubmit(({ title }) =>
    createLesson.submit(
      { ...plan, title, skippedDates: conflicts.map(({ date }) => date) },
      {
        onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: id })),
      },
    ),
  );
  const footer = query.data && (
    <>
      <ErrorBanner error={createLesson.error ?? occurrences.error} />
      {conflicts.length > 0 && (
        <Banner
          tone="amber"
          icon="warning-outline"
          message={t('bookings.lesson.conflictCount', { count: conflicts.length })}
        />
      )}
      <Button
        label={t('bookings.lesson.reserve', { count: Math.max(lessonCount, 1) })}
        disabled={occurrences.isPending || lessonCount === 0}
        isPending={createLesson.isPending}
        onPress={saveLesson}
      />
    </>
  );

  return (
    <ScreenLayout title={t('bookings.lesson.formTitle')} footer={footer}>
      <QueryContent query={query} skeleton="rows">
        {availability => (
          <>
            <FormTextField
              control={control}
              name="title"
              label={t('bookings.lesson.title')}
              placeholder={t('bookings.lesson.titlePlaceholder')}
              maxLength={MAX_TITLE_LENGTH}
              required
            />
            <SlotRangeFields availability={availability} value={slotRange} onChange={setSlotRange} />
            <LessonRepeatField
              weeklyDates={weeklyDates}
              weekCount={weekCount}
              onChange={setPickedWeekCount}
            />
            {conflicts.length > 0 && <ConflictList conflicts={conflicts} />}
          </>
        )}
      </QueryContent>
      <DiscardGuard hasChanges={formState.isDirty} />
    </ScreenLayout>
  );
}
