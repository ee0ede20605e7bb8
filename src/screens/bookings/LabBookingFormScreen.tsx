import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseSlotParams, type SlotParams } from '../../components/bookings/slotRange';
import { SlotRangeFields } from '../../components/bookings/SlotRangeFields';
import {
  Banner,
  Button,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  QueryContent,
  ScreenLayout,
} from '../../components/common';
import { useAvailability, useCreateBooking } from '../../services/bookings';
import { isIntegerInRange } from '../../utils/numbers';

export function LabBookingFormScreen({ route }: StaticScreenProps<SlotParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [slotRange, setSlotRange] = useState(() => parseSlotParams(route.params));
  const query = useAvailability('lab', slotRange.date, { keepsPreviousDate: true });
  const createBooking = useCreateBooking();
  const { control, handleSubmit, watch } = useForm({ defaultValues: { purpose: '', attendeeCount: '1' } });
  const purposeLength = watch('purpose').length;
  const capacity = query.data?.rooms.find(room => room.id === slotRange.roomId)?.capacity ?? 1;

  const sendRequest = handleSubmit(({ purpose, attendeeCount }) =>
    createBooking.submit(
      { ...slotRange, purpose, attendeeCount: Number(attendeeCount) },
      {
        onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: id })),
      },
    ),
  );
  const footer = query.data && (
    <>
      <ErrorBanner error={createBooking.error} />
      <Button label={t('bookings.lab.send')} isPending={createBooking.isPending} onPress={sendRequest} />
    </>
  );

  return (
    <ScreenLayout title={t('bookings.lab.title')} footer={footer}>
      <QueryContent query={query} skeleton="rows">
        {availability => (
          <>
            <SlotRangeFields availability={availability} value={slotRange} onChange={setSlotRange} />
            <FormTextField
              control={control}
              name="purpose"
              label={t('bookings.lab.purpose')}
              placeholder={t('bookings.lab.purposePlaceholder')}
              hint={`${purposeLength} / ${availability.maxPurposeLength}`}
              maxLength={availability.maxPurposeLength}
              multiline
              required
            />
            <FormTextField
              control={control}
              name="attendeeCount"
              label={t('bookings.lab.attendeeCount')}
              hint={t('bookings.lab.attendeeHint', { capacity })}
              keyboardType="number-pad"
              selectTextOnFocus
              maxLength={3}
              rules={{
                validate: text =>
                  isIntegerInRange(text, 1, capacity) || t('bookings.form.numberRange', { max: capacity }),
              }}
            />
            <Banner tone="blue" icon="information-circle-outline" message={t('bookings.lab.approvalHint')} />
          </>
        )}
      </QueryContent>
      <DiscardGuard hasChanges={purposeLength > 0} />
    </ScreenLayout>
  );
}
