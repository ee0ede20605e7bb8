export const terminals = {
  errors: {},
};
