import { AdminDormsScreen } from '../../screens/dorm/AdminDormsScreen';
import { DormBuildingFormScreen } from '../../screens/dorm/DormBuildingFormScreen';
import { DormBuildingScreen } from '../../screens/dorm/DormBuildingScreen';
import { DormNightsScreen } from '../../screens/dorm/DormNightsScreen';
import { DormRosterScreen } from '../../screens/dorm/DormRosterScreen';
import { DormScreen } from '../../screens/dorm/DormScreen';
import type { NotificationTargets } from '../types';

export const dormScreens = {
  Dorm: DormScreen,
  DormNights: DormNightsScreen,
  DormRoster: DormRosterScreen,
  AdminDorms: AdminDormsScreen,
  DormBuilding: DormBuildingScreen,
  DormBuildingForm: DormBuildingFormScreen,
};

export const dormNotificationTargets: NotificationTargets = {
  dormStudentsAbsent: (_subjectId, { date }) => ({ name: 'DormRoster', params: { date: String(date) } }),
};
