export function registerTerminalsRoutes(_server) {}
