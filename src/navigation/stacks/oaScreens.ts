import { LeavesTodayScreen } from '../../screens/oa/LeavesTodayScreen';
import { NewOaRequestScreen } from '../../screens/oa/NewOaRequestScreen';
import { OaRequestDetailScreen } from '../../screens/oa/OaRequestDetailScreen';
import { OaRequestsScreen } from '../../screens/oa/OaRequestsScreen';
import type { NotificationTargets, ScreenTarget } from '../types';

export const oaScreens = {
  OaRequests: OaRequestsScreen,
  NewOaRequest: NewOaRequestScreen,
  OaRequestDetail: OaRequestDetailScreen,
  LeavesToday: LeavesTodayScreen,
};

const getRequestTarget = (requestId: string): ScreenTarget => ({
  name: 'OaRequestDetail',
  params: { requestId },
});

export const oaNotificationTargets: NotificationTargets = {
  oaApprovalRequested: getRequestTarget,
  oaStepApproved: getRequestTarget,
  oaApproved: getRequestTarget,
  oaRejected: getRequestTarget,
  oaLeaveFiled: getRequestTarget,
};
