export const oa = {
  errors: {},
};
