import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getApprovalReference, MAX_COMMENT_LENGTH, useDecideApproval } from '../../services/approvals';
import type { Schema } from '../../types/api';
import { ConfirmSheet, TextField } from '../common';

interface ApproveSheetProps {
  request: Schema<'OaRequest'>;
  onClose(): void;
}

export function ApproveSheet({ request, onClose }: ApproveSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useDecideApproval();
  const [comment, setComment] = useState('');
  const approveRequest = (): void => {
    const reference = getApprovalReference({ kind: 'oa', id: request.id, request });
    mutation.submit(
      { ...reference, decision: 'approved', comment: comment.trim() || undefined },
      { onSuccess: onClose },
    );
  };
  return (
    <ConfirmSheet
      title={t('oa.approveTitle', { name: request.requester.name })}
      confirmLabel={t('approvals.approve')}
      hasUnsavedText={comment !== ''}
      mutation={mutation}
      onConfirm={approveRequest}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('oa.commentOptional')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </ConfirmSheet>
  );
}
