import type { ReactNode } from 'react';

export function CallOverlay({ children }: { children?: ReactNode }): ReactNode {
  return children;
}
