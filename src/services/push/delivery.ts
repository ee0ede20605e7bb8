import uuid from 'react-native-uuid';
import type { Device } from '../../device/device';
import type { KeyValueStorage } from '../../device/storage';
import type { Schema } from '../../types/api';
import { getData } from '../api/errors';
import { loadRuntime, type Runtime } from '../runtime';
import { createPushGateway } from './gateway';
import { presentMissedNotifications, presentNotification } from './presenter';

const INSTALLATION_ID_KEY = 'installationId';

export async function loadInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId) return storedId;
  const installationId = uuid.v4();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** A roll-call prompt counts as received even when no screen is open to show it. */
async function sendRollCallReceipts(
  { api }: Runtime,
  notifications: Schema<'Notification'>[],
): Promise<void> {
  for (const { kind, subjectId } of notifications) {
    if (kind === 'rollCallPrompt' && subjectId) {
      await api.POST('/roll-calls/{id}/receipt', { params: { path: { id: subjectId } } });
    }
  }
}

export async function receiveNotification(
  runtime: Runtime,
  notification: Schema<'Notification'>,
): Promise<void> {
  await presentNotification(runtime, notification);
  await sendRollCallReceipts(runtime, [notification]);
}

/** Registers this installation, presents what arrived while its socket was closed, and sets the app badge. */
export async function catchUpNotifications(runtime: Runtime): Promise<void> {
  const { api, device, store } = runtime;
  if (!store.getState().session.account) return;
  await createPushGateway(runtime).register(await loadInstallationId(device.keyValueStorage));
  const { notifications, unreadCount } = await getData(api.GET('/push/pending'));
  await device.notifications.setBadgeCount(unreadCount);
  await presentMissedNotifications(runtime, notifications);
  await sendRollCallReceipts(runtime, notifications);
}

/** The task that Android runs, with no screen, after it has terminated the app. */
export async function runHeadlessCatchUp(device: Device): Promise<void> {
  const runtime = await loadRuntime(device);
  try {
    await catchUpNotifications(runtime);
  } finally {
    runtime.dispose();
  }
}
