import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateTimeInput,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ScreenContent,
  ScreenLayout,
  SectionHeader,
  SelectField,
  showToast,
} from '../../components/common';
import { ApprovalPlan } from '../../components/oa/ApprovalPlan';
import { PhotoField } from '../../components/oa/PhotoField';
import { RequesterField } from '../../components/oa/RequesterField';
import type { LocalFile } from '../../device/files';
import { useAccount } from '../../services/account';
import { getErrorCode } from '../../services/api/errors';
import { useApprovalPlan, useCreateOaRequest } from '../../services/oa';
import type { Schema } from '../../types/api';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { useFormatters } from '../../utils/useFormatters';

const HOUR_MS = 3_600_000;
const TYPES = ['leave', 'purchase', 'repair'] as const;

interface RequestForm {
  type: Schema<'OaType'>;
  student: Schema<'UserSummary'> | null;
  startsAt: Date;
  endsAt: Date;
  reason: string;
  photo: LocalFile | null;
}

/** One day of leave from the next full hour. */
function buildDefaultValues(now: number): RequestForm {
  const startsAt = new Date(Math.ceil(now / HOUR_MS) * HOUR_MS);
  const endsAt = new Date(startsAt.getTime() + 24 * HOUR_MS);
  return { type: 'leave', student: null, startsAt, endsAt, reason: '', photo: null };
}

export function NewOaRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount().user;
  const { getNow } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const createRequest = useCreateOaRequest();
  const { control, handleSubmit, setValue, setValues } = useForm({
    defaultValues: buildDefaultValues(getNow()),
  });
  const { type, student, startsAt, endsAt, reason, photo } = useWatch({ control, compute: values => values });

  const isPeriodValid = endsAt > startsAt;
  const schedule = {
    type,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    studentId: type === 'leave' ? student?.id : undefined,
  };
  const plan = useApprovalPlan(schedule, isPeriodValid);
  const isOverlap = getErrorCode(createRequest.error) === 'OA_LEAVE_OVERLAP';
  const isTooLong = getErrorCode(plan.error) === 'OA_PERIOD_TOO_LONG';
  const tooLongMessage = isTooLong ? getErrorMessage(plan.error) : undefined;
  const endError = isPeriodValid ? tooLongMessage : t('oa.endBeforeStart');

  /** A refusal no longer applies once the request changes. */
  function updateSchedule(changes: Partial<RequestForm>): void {
    if (createRequest.error) createRequest.reset();
    setValues(changes);
  }

  function moveStart(nextStart: Date): void {
    const needsLaterEnd = isPeriodValid && nextStart >= endsAt;
    const shiftedEnd = new Date(endsAt.getTime() + nextStart.getTime() - startsAt.getTime());
    updateSchedule({ startsAt: nextStart, endsAt: needsLaterEnd ? shiftedEnd : endsAt });
  }

  function openRequest({ id }: Schema<'OaRequest'>): void {
    showToast(t('oa.requestSent'));
    navigation.dispatch(StackActions.replace('OaRequestDetail', { requestId: id }));
  }

  return (
    <ScreenLayout
      title={t('oa.newRequest')}
      footer={
        <>
          <ErrorBanner error={createRequest.error} />
          <Button
            label={t('oa.send')}
            disabled={!!endError || plan.data?.canSubmit === false}
            isPending={createRequest.isPending}
            onPress={handleSubmit(() =>
              createRequest.submit({ ...schedule, reason, photo }, { onSuccess: openRequest }),
            )}
          />
        </>
      }
    >
      <ScreenContent>
        <SelectField
          label={t('oa.type')}
          options={TYPES.map(value => ({ value, label: t(`oa.types.${value}`) }))}
          value={type}
          onChange={value => updateSchedule({ type: value })}
        />
        {role === 'teacher' && type === 'leave' && (
          <RequesterField student={student} onChange={value => updateSchedule({ student: value })} />
        )}
        <DateTimeInput
          mode="datetime"
          label={t('oa.from')}
          value={startsAt}
          onChange={moveStart}
          error={isOverlap ? t('oa.overlapHint') : undefined}
        />
        <DateTimeInput
          mode="datetime"
          label={t('oa.until')}
          value={endsAt}
          onChange={value => updateSchedule({ endsAt: value })}
          error={endError}
        />
        <FormTextField
          control={control}
          name="reason"
          required
          multiline
          label={t('oa.reason')}
          placeholder={t(`oa.reasonPlaceholders.${type}`)}
          maxLength={plan.data?.maxReasonLength}
        />
        <PhotoField value={photo} onChange={value => setValue('photo', value)} />
        {!endError && (
          <>
            <SectionHeader title={t('oa.whoApproves')} />
            <ApprovalPlan query={plan} />
          </>
        )}
      </ScreenContent>
      <DiscardGuard hasChanges={reason.trim() !== '' || photo !== null} />
    </ScreenLayout>
  );
}
