import type { Schema } from '../../types/api';

export const ROLES: Schema<'Role'>[] = ['student', 'teacher', 'dormManager', 'admin'];

/** At least 3 digits, optionally with a leading + and with spaces, hyphens or brackets. */
export const PHONE_PATTERN = /^\s*\+?[ ()-]*(\d[ ()-]*){3,}$/;

export function canJoinClass(role: Schema<'Role'>): boolean {
  return role === 'student' || role === 'teacher';
}
