export function registerAccountRoutes(_server) {}
