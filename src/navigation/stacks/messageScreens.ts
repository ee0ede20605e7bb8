import type { NotificationTargets } from '../types';

export const messageScreens = {};

export const messageNotificationTargets: NotificationTargets = {};
