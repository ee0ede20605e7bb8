export const rosterImportScreens = {};
