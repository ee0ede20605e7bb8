import type { NotificationTargets } from '../types';

export const cardScreens = {};

export const cardNotificationTargets: NotificationTargets = {};
