export function registerHealthRoutes(_server) {}
