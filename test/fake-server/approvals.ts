export function registerApprovalsRoutes(_server) {}
