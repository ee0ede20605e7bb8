import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectSheet } from '../../components/approvals/RejectSheet';
import {
  Avatar,
  Banner,
  Button,
  getVisibleData,
  ListGroup,
  ListRow,
  QueryContent,
  Row,
  ScreenLayout,
  SectionHeader,
} from '../../components/common';
import { ApprovalTrail } from '../../components/oa/ApprovalTrail';
import { ApproveSheet } from '../../components/oa/ApproveSheet';
import { OwnerActionSheet } from '../../components/oa/OwnerActionSheet';
import { RequestSummary } from '../../components/oa/RequestSummary';
import { useAccount } from '../../services/account';
import { useOaRequest, type OwnerAction } from '../../services/oa';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';

function getOwnerAction({ canWithdraw, canCancel, canEndEarly }: Schema<'OaRequest'>): OwnerAction | null {
  if (canWithdraw) return 'withdraw';
  if (canCancel) return 'cancel';
  return canEndEarly ? 'end' : null;
}

function RequestDetails({ request }: { request: Schema<'OaRequest'> }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { requester, status, dormNightCount: count } = request;
  return (
    <>
      {requester.id !== user.id && (
        <ListGroup>
          <ListRow
            leading={<Avatar name={requester.name} />}
            title={requester.name}
            subtitle={joinDetails(
              requester.accountNo,
              requester.role === 'student' ? requester.classNames[0] : t(`common.roles.${requester.role}`),
            )}
          />
        </ListGroup>
      )}
      <RequestSummary request={request} />
      {count > 0 && status === 'pending' && (
        <Banner tone="blue" icon="moon-outline" message={t('oa.nightsOnceApproved', { count })} />
      )}
      {count > 0 && status === 'approved' && (
        <Banner tone="blue" icon="moon-outline" message={t('oa.nightsCovered', { count })} />
      )}
      <SectionHeader title={t('oa.trail')} />
      <ApprovalTrail request={request} />
    </>
  );
}

/** `request` is a snapshot, so that a live update cannot move the decision to the next step. */
interface OpenDecision {
  decision: 'approved' | 'rejected';
  request: Schema<'OaRequest'>;
}

function RequestView({ requestId }: { requestId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOaRequest(requestId);
  const request = getVisibleData(query);
  const [openDecision, setOpenDecision] = useState<OpenDecision | null>(null);
  const [openAction, setOpenAction] = useState<OwnerAction | null>(null);
  const ownerAction = request && getOwnerAction(request);

  const decisionButtons = request?.canDecide && (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t('approvals.reject')}
        onPress={() => setOpenDecision({ decision: 'rejected', request })}
      />
      <Button
        fill
        icon="checkmark"
        label={t('approvals.approve')}
        onPress={() => setOpenDecision({ decision: 'approved', request })}
      />
    </Row>
  );
  const ownerButton = ownerAction && (
    <Button
      variant="destructive"
      label={t(`oa.actions.${ownerAction}.label`)}
      onPress={() => setOpenAction(ownerAction)}
    />
  );

  return (
    <ScreenLayout
      title={request ? t(`oa.detailTitles.${request.type}`) : t('oa.request')}
      footer={decisionButtons || ownerButton}
    >
      <QueryContent query={query}>{data => <RequestDetails request={data} />}</QueryContent>
      {openDecision?.decision === 'approved' && (
        <ApproveSheet request={openDecision.request} onClose={() => setOpenDecision(null)} />
      )}
      {openDecision?.decision === 'rejected' && (
        <RejectSheet
          approval={{ kind: 'oa', id: requestId, request: openDecision.request }}
          onClose={() => setOpenDecision(null)}
        />
      )}
      {openAction && (
        <OwnerActionSheet requestId={requestId} action={openAction} onClose={() => setOpenAction(null)} />
      )}
    </ScreenLayout>
  );
}

export function OaRequestDetailScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  // The key discards an open sheet when a notification opens another request on this screen.
  return <RequestView key={route.params.requestId} requestId={route.params.requestId} />;
}
