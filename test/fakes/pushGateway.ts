/** A `PushGateway` that records each send and delivers it to the receive handlers. */
export function createFakePushGateway() {
  const handlers = new Set();
  const gateway = {
    tokens: [],
    sends: [],
    register: async token => void gateway.tokens.push(token),
    async send(userId, payload) {
      gateway.sends.push({ userId, payload });
      handlers.forEach(handler => handler(payload, userId));
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return gateway;
}
