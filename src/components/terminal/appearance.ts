import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import type { IconName } from '../common';

export const STATUS_TONES: Record<Schema<'TerminalStatus'>, Tone> = {
  online: 'green',
  offline: 'amber',
  neverConnected: 'blue',
  retired: 'neutral',
};

const TYPE_ICONS: Record<Schema<'TerminalType'>, IconName> = {
  doorLock: 'lock-closed',
  reader: 'scan',
  beacon: 'radio',
  posMachine: 'card',
};

export function getTerminalIcon({ type, deviceKind }: Schema<'Terminal'>): IconName {
  return deviceKind === 'phone' ? 'phone-portrait' : TYPE_ICONS[type];
}
