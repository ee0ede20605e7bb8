import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/text';
import { Button, Row } from '../common';

interface DecisionButtonsProps {
  isApproving: boolean;
  onApprove(): void;
  onReject(): void;
  /** In a list, tells a screen reader which item the buttons decide. */
  requesterName?: string;
  compact?: boolean;
}

export function DecisionButtons({
  isApproving,
  onApprove,
  onReject,
  requesterName,
  compact,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        compact={compact}
        variant="secondary"
        label={t('approvals.reject')}
        accessibilityLabel={joinDetails(t('approvals.reject'), requesterName)}
        disabled={isApproving}
        onPress={onReject}
      />
      <Button
        fill
        compact={compact}
        icon="checkmark"
        label={t('approvals.approve')}
        accessibilityLabel={joinDetails(t('approvals.approve'), requesterName)}
        isPending={isApproving}
        onPress={onApprove}
      />
    </Row>
  );
}
