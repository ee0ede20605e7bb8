import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  searchUsers: '按姓名或账号搜索',
  noUsersToPick: '暂无可选人员',
  noUsersToPickMessage: '管理员可在“管理”中添加人员。',
  errors: {},
};
