import type { NotificationTargets } from '../types';

export const meScreens = {};

export const meNotificationTargets: NotificationTargets = {};
