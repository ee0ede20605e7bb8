import type { NotificationTargets } from '../types';

export const terminalScreens = {};

export const signedOutTerminalScreens = {};

export const terminalNotificationTargets: NotificationTargets = {};
