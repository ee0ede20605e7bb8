export function registerAdminRoutes(_server) {}
