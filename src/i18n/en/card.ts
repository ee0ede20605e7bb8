export const card = {
  errors: {},
};
