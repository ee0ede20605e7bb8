import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ConfirmSheet,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ListGroup,
  QueryFallback,
  ScreenContent,
  ScreenLayout,
  showToast,
  SwitchRow,
} from '../../components/common';
import { AttachmentsField } from '../../components/notices/AttachmentsField';
import { describeAudience } from '../../components/notices/audienceDisplay';
import {
  AudienceField,
  isAudienceSelected,
  summarizeAudience,
  toAudience,
  type AudienceSelection,
} from '../../components/notices/AudienceField';
import { useUploads } from '../../components/notices/useUploads';
import { useComposeOptions, useCountRecipients, usePublishNotice } from '../../services/notices';
import type { Schema } from '../../types/api';

interface NoticeFormValues {
  audience: AudienceSelection;
  title: string;
  body: string;
  urgent: boolean;
}

function getDefaultValues({ classes }: Schema<'NoticeComposeOptions'>): NoticeFormValues {
  const classIds = classes.length === 1 ? classes.map(({ id }) => id) : [];
  return { audience: { type: 'class', classIds, grades: [] }, title: '', body: '', urgent: false };
}

function NoticeForm({ options }: { options: Schema<'NoticeComposeOptions'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, getValues, formState } = useForm({
    defaultValues: getDefaultValues(options),
  });
  const uploads = useUploads();
  const countRecipients = useCountRecipients();
  const publishNotice = usePublishNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  const recipientCount = countRecipients.data?.recipientCount;

  const reviewNotice = handleSubmit(({ audience }) => {
    if (!uploads.fileIds) return;
    publishNotice.reset();
    countRecipients.submit(toAudience(audience), {
      onSuccess: result => setIsConfirming(result.recipientCount > 0),
    });
  });
  const sendNotice = (): void => {
    const { audience, ...content } = getValues();
    const onSuccess = ({ id }: Schema<'Notice'>): void => {
      showToast(t('notices.sent'));
      navigation.dispatch(StackActions.replace('NoticeDetail', { noticeId: id }));
    };
    publishNotice.submit(
      { ...content, audience: toAudience(audience), fileIds: uploads.fileIds ?? [] },
      { onSuccess },
    );
  };

  const footer = (
    <>
      <ErrorBanner error={countRecipients.error} />
      {recipientCount === 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t('notices.errors.NOTICE_WITHOUT_RECIPIENTS')}
        />
      )}
      {formState.isSubmitted && !uploads.fileIds && (
        <Banner tone="amber" icon="cloud-upload-outline" message={t('notices.uploadsUnfinished')} />
      )}
      <Button label={t('notices.review')} isPending={countRecipients.isPending} onPress={reviewNotice} />
    </>
  );

  return (
    <ScreenLayout title={t('notices.compose')} footer={footer}>
      <ScreenContent>
        <Controller
          control={control}
          name="audience"
          rules={{ validate: isAudienceSelected }}
          render={({ field, fieldState }) => (
            <AudienceField
              options={options}
              value={field.value}
              onChange={audience => {
                countRecipients.reset();
                field.onChange(audience);
              }}
              isInvalid={fieldState.invalid}
            />
          )}
        />
        <FormTextField
          required
          control={control}
          name="title"
          label={t('notices.title')}
          maxLength={options.maxTitleLength}
        />
        <FormTextField
          required
          multiline
          control={control}
          name="body"
          label={t('notices.body')}
          maxLength={options.maxBodyLength}
        />
        <AttachmentsField uploads={uploads} limits={options} />
        <ListGroup>
          <Controller
            control={control}
            name="urgent"
            render={({ field }) => (
              <SwitchRow
                icon="flash"
                tone="red"
                title={t('notices.urgent')}
                subtitle={t('notices.urgentHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      </ScreenContent>
      <DiscardGuard hasChanges={formState.isDirty || uploads.items.length > 0} />
      {isConfirming && (
        <ConfirmSheet
          title={t('notices.confirmTitle', { count: recipientCount })}
          message={t('notices.confirmMessage', {
            title: getValues('title').trim(),
            audience: describeAudience(t, summarizeAudience(getValues('audience'), options)),
          })}
          confirmLabel={t('notices.send')}
          cancelLabel={t('common.keepEditing')}
          mutation={publishNotice}
          onConfirm={sendNotice}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function ComposeNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useComposeOptions();
  if (query.data) return <NoticeForm options={query.data} />;
  return (
    <ScreenLayout title={t('notices.compose')}>
      <ScreenContent>
        <QueryFallback query={query} skeleton="cards" />
      </ScreenContent>
    </ScreenLayout>
  );
}
