import { EventEmitter } from 'node:events';

/** The part of socket.io that the app uses. `identifyCaller` returns the id for a handshake's credentials. */
export function createSocketHub(identifyCaller) {
  const callerIds = new Map();

  function createSocket(_url, { auth, autoConnect = true }) {
    const emitter = new EventEmitter();
    const authenticate = credentials => {
      const callerId = identifyCaller(credentials);
      if (!callerId) return emitter.emit('connect_error', new Error('UNAUTHENTICATED'));
      callerIds.set(emitter, callerId);
      return emitter.emit('connect');
    };
    const socket = Object.assign(emitter, {
      connect: () => (typeof auth === 'function' ? auth(authenticate) : authenticate(auth)),
      disconnect: () => callerIds.delete(emitter),
    });
    if (autoConnect) queueMicrotask(socket.connect);
    return socket;
  }

  function emitTo(callerId, ...event) {
    callerIds.forEach((id, emitter) => id === callerId && emitter.emit(...event));
  }

  return { createSocket, emitTo };
}
