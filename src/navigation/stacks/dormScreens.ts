import type { NotificationTargets } from '../types';

export const dormScreens = {};

export const dormNotificationTargets: NotificationTargets = {};
