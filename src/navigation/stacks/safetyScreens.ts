import { AlertDetailScreen } from '../../screens/safety/AlertDetailScreen';
import { AlertsScreen } from '../../screens/safety/AlertsScreen';
import { HelpRequestScreen } from '../../screens/safety/HelpRequestScreen';
import { InboxScreen } from '../../screens/safety/InboxScreen';
import { NotificationPreferencesScreen } from '../../screens/safety/NotificationPreferencesScreen';
import { RollCallDetailScreen } from '../../screens/safety/RollCallDetailScreen';
import { RollCallFormScreen } from '../../screens/safety/RollCallFormScreen';
import { RollCallsScreen } from '../../screens/safety/RollCallsScreen';
import type { NotificationTargets } from '../types';

export const safetyScreens = {
  Inbox: InboxScreen,
  NotificationPreferences: NotificationPreferencesScreen,
  Alerts: AlertsScreen,
  AlertDetail: AlertDetailScreen,
  HelpRequest: HelpRequestScreen,
  RollCalls: RollCallsScreen,
  RollCallForm: RollCallFormScreen,
  RollCallDetail: RollCallDetailScreen,
};

export const safetyNotificationTargets: NotificationTargets = {
  test: () => ({ name: 'NotificationPreferences' }),
  alertOpened: alertId => ({ name: 'AlertDetail', params: { alertId } }),
  alertEscalated: alertId => ({ name: 'AlertDetail', params: { alertId } }),
  helpRequestWithdrawn: alertId => ({ name: 'AlertDetail', params: { alertId } }),
  helpRequestAcknowledged: () => ({ name: 'HelpRequest' }),
  rollCallPrompt: rollCallId => ({ name: 'RollCallDetail', params: { rollCallId } }),
  rollCallStarted: rollCallId => ({ name: 'RollCallDetail', params: { rollCallId } }),
};
