import type { NotificationTargets } from '../types';

export const adminScreens = {};

export const adminNotificationTargets: NotificationTargets = {};
