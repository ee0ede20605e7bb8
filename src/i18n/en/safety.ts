export const safety = {
  errors: {},
};
