import { useState } from 'react';
import { toggleMember } from '../../utils/sets';

/** A selection in which every item, also one that is listed later, starts out selected. */
export function useExclusions() {
  const [state, setState] = useState({ isSelectedByDefault: true, toggledKeys: new Set<string>() });
  return {
    isSelected: (key: string) => state.isSelectedByDefault !== state.toggledKeys.has(key),
    toggleKey: (key: string) =>
      setState({ ...state, toggledKeys: toggleMember(state.toggledKeys, key) }),
    setAllSelected: (isSelectedByDefault: boolean) =>
      setState({ isSelectedByDefault, toggledKeys: new Set() }),
  };
}
