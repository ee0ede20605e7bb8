/** Set `status` to arrange a test. A request for an `undetermined` permission gets `answer`. */
export function createFakePermission() {
  const permission = {
    status: 'granted',
    answer: 'granted',
    getStatus: async () => permission.status,
    request: jest.fn(async () => {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.status;
    }),
  };
  return permission;
}
