export const locate = {
  errors: {},
};
