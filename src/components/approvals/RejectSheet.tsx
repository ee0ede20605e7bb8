import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getApprovalReference, MAX_COMMENT_LENGTH, useDecideApproval } from '../../services/approvals';
import type { Schema } from '../../types/api';
import { ConfirmSheet, FormTextField, showToast } from '../common';
import { useApprovalDescription } from './useApprovalDescription';

interface RejectSheetProps {
  approval: Schema<'Approval'>;
  onClose(): void;
}

export function RejectSheet({ approval, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { requester, title } = useApprovalDescription(approval);
  const decide = useDecideApproval();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { comment: '' } });

  const finishRejection = (): void => {
    showToast(t('approvals.rejectedToast'));
    onClose();
  };
  const rejectApproval = handleSubmit(({ comment }) =>
    decide.submit(
      { ...getApprovalReference(approval), decision: 'rejected', comment },
      { onSuccess: finishRejection },
    ),
  );

  return (
    <ConfirmSheet
      title={t('approvals.rejectTitle', { name: requester.name })}
      message={title}
      confirmLabel={t('approvals.rejectConfirm')}
      isDestructive
      hasUnsavedText={formState.isDirty}
      mutation={decide}
      onConfirm={rejectApproval}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="comment"
        label={t('approvals.comment')}
        hint={t('approvals.commentHint', { name: requester.name })}
        rules={{ validate: comment => comment.trim() !== '' || t('approvals.commentRequired') }}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </ConfirmSheet>
  );
}
