import type { NotificationTargets } from '../types';

export const healthScreens = {};

export const healthNotificationTargets: NotificationTargets = {};
