import type { NotificationTargets } from '../types';

export const locateScreens = {};

export const locateNotificationTargets: NotificationTargets = {};
