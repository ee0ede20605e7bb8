import type { Permission } from './permission';
import type { Denied } from './results';

export interface Position {
  latitude: number;
  longitude: number;
}

export type PositionResult =
  { status: 'located'; position: Position } | { status: 'unavailable' } | { status: 'timeout' } | Denied;

export interface Geolocation {
  permission: Permission;
  /** Requests the permission if necessary. `timeoutMs` starts once it is granted. */
  getPosition(timeoutMs: number): Promise<PositionResult>;
}
