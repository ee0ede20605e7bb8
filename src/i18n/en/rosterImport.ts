export const rosterImport = {
  errors: {},
};
