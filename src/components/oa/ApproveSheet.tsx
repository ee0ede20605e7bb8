import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideOaRequest } from '../../services/oa';
import type { Schema } from '../../types/api';
import { ConfirmSheet, TextField } from '../common';

const MAX_COMMENT_LENGTH = 500;

interface ApproveSheetProps {
  request: Schema<'OaRequest'>;
  onClose(): void;
}

export function ApproveSheet({ request, onClose }: ApproveSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useDecideOaRequest(request.id);
  const [comment, setComment] = useState('');
  // The step on screen when the sheet opened. A live update must not move the decision to the next one.
  const [stepIndex] = useState(request.currentStepIndex ?? undefined);
  return (
    <ConfirmSheet
      title={t('oa.approveTitle', { name: request.requester.name })}
      confirmLabel={t('approvals.approve')}
      mutation={mutation}
      onConfirm={() => mutation.submit({ decision: 'approved', comment, stepIndex }, { onSuccess: onClose })}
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
