import type { NotificationTargets } from '../types';

export const safetyScreens = {};

export const safetyNotificationTargets: NotificationTargets = {};
