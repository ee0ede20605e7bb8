import type { NotificationTargets } from '../types';

export const oaScreens = {};

export const oaNotificationTargets: NotificationTargets = {};
