export const approvals = {
  errors: {},
};
