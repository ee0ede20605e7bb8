export function registerHomeRoutes(_server) {}
