import type { PropsWithChildren, ReactNode } from 'react';

export function TerminalModeGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
