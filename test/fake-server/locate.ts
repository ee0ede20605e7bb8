export function registerLocateRoutes(_server) {}
