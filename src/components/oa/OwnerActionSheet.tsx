import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerAction, type OwnerAction } from '../../services/oa';
import { ConfirmSheet } from '../common';

interface OwnerActionSheetProps {
  requestId: string;
  action: OwnerAction;
  onClose(): void;
}

export function OwnerActionSheet({ requestId, action, onClose }: OwnerActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useOwnerAction(requestId, action);
  return (
    <ConfirmSheet
      title={t(`oa.actions.${action}.title`)}
      message={t(`oa.actions.${action}.message`)}
      confirmLabel={t(`oa.actions.${action}.label`)}
      cancelLabel={t('oa.keep')}
      isDestructive
      mutation={mutation}
      onConfirm={() => mutation.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
