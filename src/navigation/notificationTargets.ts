import type { Schema } from '../types/api';
import { adminNotificationTargets } from './stacks/adminScreens';
import { bookingNotificationTargets } from './stacks/bookingScreens';
import { cardNotificationTargets } from './stacks/cardScreens';
import { dormNotificationTargets } from './stacks/dormScreens';
import { healthNotificationTargets } from './stacks/healthScreens';
import { messageNotificationTargets } from './stacks/messageScreens';
import { oaNotificationTargets } from './stacks/oaScreens';
import { safetyNotificationTargets } from './stacks/safetyScreens';
import type { NotificationTargets, ScreenTarget } from './types';

const NOTIFICATION_TARGETS: NotificationTargets = {
  ...bookingNotificationTargets,
  ...safetyNotificationTargets,
  ...healthNotificationTargets,
  ...messageNotificationTargets,
  ...oaNotificationTargets,
  ...dormNotificationTargets,
  ...cardNotificationTargets,
  ...adminNotificationTargets,
};

/** Returns the screen that a tap on the notification opens, if its kind has one. */
export function getNotificationTarget({
  kind,
  subjectId,
  params,
}: Pick<Schema<'Notification'>, 'kind' | 'subjectId' | 'params'>): ScreenTarget | undefined {
  return NOTIFICATION_TARGETS[kind]?.(subjectId ?? '', params);
}
