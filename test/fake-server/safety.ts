export function registerSafetyRoutes(_server) {}
