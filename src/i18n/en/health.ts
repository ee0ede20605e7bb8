export const health = {
  errors: {},
};
