export const SIMULATOR_PORT = 8084;
