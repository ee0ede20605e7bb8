import type { PropsWithChildren, ReactNode } from 'react';

export function BiometricLockGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
