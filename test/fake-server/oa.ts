export function registerOaRoutes(_server) {}
