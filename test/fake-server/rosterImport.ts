export function registerRosterImportRoutes(_server) {}
