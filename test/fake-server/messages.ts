export function registerMessagesRoutes(_server) {}
