import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../components/admin/dateRange';
import { DateRangeFields } from '../../components/admin/DateRangeFields';
import { AffectedBookingList } from '../../components/bookings/AffectedBookingList';
import {
  Banner,
  Button,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  QueryFallback,
  ScreenContent,
  ScreenLayout,
  Sheet,
  showToast,
  Text,
} from '../../components/common';
import { useClosurePreview, useCreateClosure } from '../../services/adminSchool';
import type { RequestBody } from '../../types/api';
import { addCalendarDays } from '../../utils/formatters';
import { useFormatters } from '../../utils/useFormatters';

type ClosureInput = RequestBody<'createClosure'>;

function ReviewSheet(props: { closure: ClosureInput; onCreated(): void; onClose(): void }): ReactElement {
  const { closure, onCreated, onClose } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const preview = useClosurePreview(closure);
  const creation = useCreateClosure();
  const affectedCount = preview.data?.totalCount ?? 0;
  return (
    <Sheet
      title={t('admin.closures.reviewTitle', { dates: formatDateRange(formatters, closure) })}
      onClose={onClose}
    >
      {preview.data ? (
        <>
          {affectedCount > 0 ? (
            <AffectedBookingList {...preview.data} />
          ) : (
            <Text color="muted">{t('admin.closures.noneAffected')}</Text>
          )}
          <ErrorBanner error={creation.error} />
          <Button
            variant={affectedCount > 0 ? 'danger' : 'primary'}
            label={t('admin.closures.confirm')}
            isPending={creation.isPending}
            onPress={() =>
              creation.submit({ ...closure, expectedBookingCount: affectedCount }, { onSuccess: onCreated })
            }
          />
        </>
      ) : (
        <QueryFallback query={preview} skeleton="rows" />
      )}
      <Button variant="secondary" label={t('common.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}

export function AdminClosureFormScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getSchoolDate();
  const tomorrow = addCalendarDays(today, 1);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
  const [range, setRange] = useState({ startDate: tomorrow, endDate: tomorrow });
  const [reviewedClosure, setReviewedClosure] = useState<ClosureInput | null>(null);
  const isSaved = useRef(false);

  const leaveForm = (): void => {
    isSaved.current = true;
    showToast(t('admin.closures.added'));
    navigation.goBack();
  };
  const reviewClosure = handleSubmit(({ name }) => setReviewedClosure({ name, ...range }));

  return (
    <ScreenLayout
      title={t('admin.closures.add')}
      footer={<Button label={t('admin.closures.review')} onPress={reviewClosure} />}
    >
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          required
          label={t('admin.name')}
          placeholder={t('admin.closures.namePlaceholder')}
          maxLength={60}
        />
        <DateRangeFields value={range} onChange={setRange} minimumDate={today} />
        <Banner tone="blue" icon="information-circle-outline" message={t('admin.closures.effect')} />
      </ScreenContent>
      {reviewedClosure && (
        <ReviewSheet
          closure={reviewedClosure}
          onCreated={leaveForm}
          onClose={() => setReviewedClosure(null)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}
