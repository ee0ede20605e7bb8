export function registerCardRoutes(_server) {}
