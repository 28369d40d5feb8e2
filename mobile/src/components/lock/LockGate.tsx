import type { ReactNode } from 'react';

export function LockGate({ children }: Readonly<{ children: ReactNode }>) {
  return children;
}
