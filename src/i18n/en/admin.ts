export const admin = {
  searchUsers: 'Search by name or ID',
  noUsersToPick: 'Nobody to choose yet',
  noUsersToPickMessage: 'An administrator adds people under Manage.',
  errors: {},
};
