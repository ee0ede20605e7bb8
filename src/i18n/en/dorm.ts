export const dorm = {
  errors: {},
};
