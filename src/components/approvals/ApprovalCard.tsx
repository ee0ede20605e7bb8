import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { Card, Column, Icon, Text, Touchable } from '../common';
import { DecisionButtons } from './DecisionButtons';
import { RequesterRow } from './RequesterRow';
import { useApprovalDescription } from './useApprovalDescription';

interface ApprovalCardProps {
  approval: Schema<'Approval'>;
  isApproving: boolean;
  onApprove(): void;
  onReject(): void;
  /** While several are being selected, the card is a checkbox and has no buttons. */
  selection?: { isSelected: boolean; onToggle(): void };
}

export function ApprovalCard({ approval, selection, ...decisionProps }: ApprovalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { requester, createdAt, badge, title, details, openDetail } = useApprovalDescription(approval);
  const affiliation =
    requester.role === 'student' ? requester.classNames[0] : t(`common.roles.${requester.role}`);
  const selectionMark = selection && (
    <Icon
      name={selection.isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selection.isSelected ? 'green' : 'muted'}
    />
  );

  return (
    <Card>
      <Touchable
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selection?.isSelected}
        onPress={selection?.onToggle ?? openDetail}
      >
        <Column>
          <RequesterRow
            name={requester.name}
            caption={joinDetails(affiliation, formatRelativeTime(createdAt))}
            badge={badge}
            leading={selectionMark}
          />
          <Column gap="none">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={3}>
              {details}
            </Text>
          </Column>
        </Column>
      </Touchable>
      {!selection && <DecisionButtons {...decisionProps} requesterName={requester.name} compact />}
    </Card>
  );
}
