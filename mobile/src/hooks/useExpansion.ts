import { useState } from 'react';

export interface Expansion {
  isExpanded: boolean;
  toggleExpansion(): void;
}

export type GetExpansion = (nodeId: string, isExpandedByDefault: boolean) => Expansion;

/** Holds a tree's expansion state above its list, because FlashList unmounts off-screen rows. */
export function useExpansion(): { getExpansion: GetExpansion; resetExpansion(): void } {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});
  return {
    getExpansion(nodeId, isExpandedByDefault) {
      const isExpanded = overrides[nodeId] ?? isExpandedByDefault;
      return {
        isExpanded,
        toggleExpansion: () => setOverrides({ ...overrides, [nodeId]: !isExpanded }),
      };
    },
    resetExpansion: () => setOverrides({}),
  };
}
