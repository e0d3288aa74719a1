import type { ReactNode } from 'react';

export function LiveCallBanner(): ReactNode {
  return null;
}
