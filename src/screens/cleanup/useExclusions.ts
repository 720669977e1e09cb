import { useState } from 'react';

/** A selection in which every item, also one that is listed later, starts out selected. */
export function useExclusions() {
  const [state, setState] = useState({ isSelectedByDefault: true, toggledKeys: new Set<string>() });
  return {
    isSelected: (key: string) => state.isSelectedByDefault !== state.toggledKeys.has(key),
    toggleKey(key: string) {
      const toggledKeys = new Set(state.toggledKeys);
      if (!toggledKeys.delete(key)) toggledKeys.add(key);
      setState({ ...state, toggledKeys });
    },
    setAllSelected: (isSelectedByDefault: boolean) =>
      setState({ isSelectedByDefault, toggledKeys: new Set() }),
  };
}
