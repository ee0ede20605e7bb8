import { ClassHealthScreen } from '../../screens/health/ClassHealthScreen';
import { HealthCheckInScreen } from '../../screens/health/HealthCheckInScreen';
import { HealthHistoryScreen } from '../../screens/health/HealthHistoryScreen';
import type { NotificationTargets } from '../types';

export const healthScreens = {
  HealthCheckIn: HealthCheckInScreen,
  HealthHistory: HealthHistoryScreen,
  ClassHealth: ClassHealthScreen,
};

export const healthNotificationTargets: NotificationTargets = {
  healthReminder: () => ({ name: 'HealthCheckIn' }),
};
