import type { RequestBody, Schema } from '../../types/api';
import { getData } from '../api/errors';
import type { Runtime } from '../runtime';

export interface PushGateway {
  /** Binds this installation to the session. `token` is the installation id. */
  register(token: string): Promise<void>;
  /** The API accepts only the signed-in user's own id. Every other push originates on the server. */
  send(userId: string, payload: RequestBody<'sendPush'>['payload']): Promise<void>;
  /** Returns the unsubscribe function. */
  onReceive(handler: (notification: Schema<'Notification'>) => void): () => void;
}

/** A gateway with no vendor: it registers and sends over the API, and receives over the socket. */
export function createPushGateway({ api, liveUpdates }: Runtime): PushGateway {
  return {
    async register(token) {
      await getData(api.PUT('/push/registration', { body: { token } }));
    },
    async send(userId, payload) {
      await getData(api.POST('/push/send', { body: { userId, payload } }));
    },
    onReceive: handler => liveUpdates.onNotification(handler),
  };
}
