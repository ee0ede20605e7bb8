export function registerDormRoutes(_server) {}
