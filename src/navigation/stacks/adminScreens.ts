import { AdminClassDetailScreen } from '../../screens/admin/AdminClassDetailScreen';
import { AdminClassesScreen } from '../../screens/admin/AdminClassesScreen';
import { AdminClassFormScreen } from '../../screens/admin/AdminClassFormScreen';
import { AdminClosureFormScreen } from '../../screens/admin/AdminClosureFormScreen';
import { AdminSchoolFormScreen } from '../../screens/admin/AdminSchoolFormScreen';
import { AdminSchoolScreen } from '../../screens/admin/AdminSchoolScreen';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { AdminUserDetailScreen } from '../../screens/admin/AdminUserDetailScreen';
import { AdminUserFormScreen } from '../../screens/admin/AdminUserFormScreen';
import { AdminUsersScreen } from '../../screens/admin/AdminUsersScreen';
import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { PasswordResetsScreen } from '../../screens/admin/PasswordResetsScreen';
import type { NotificationTargets } from '../types';

export const adminScreens = {
  Admin: AdminScreen,
  AdminUsers: AdminUsersScreen,
  AdminUserDetail: AdminUserDetailScreen,
  AdminUserForm: AdminUserFormScreen,
  PasswordResets: PasswordResetsScreen,
  AdminClasses: AdminClassesScreen,
  AdminClassDetail: AdminClassDetailScreen,
  AdminClassForm: AdminClassFormScreen,
  AdminSchool: AdminSchoolScreen,
  AdminSchoolForm: AdminSchoolFormScreen,
  AdminClosureForm: AdminClosureFormScreen,
  AuditLog: AuditLogScreen,
};

export const adminNotificationTargets: NotificationTargets = {
  passwordResetRequested: () => ({ name: 'PasswordResets' }),
};
