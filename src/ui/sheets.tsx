import { Fragment, useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useOpenSheet = create<{ sheet: { id: number; element: ReactNode } | null }>(() => ({
  sheet: null,
}));
let nextSheetId = 0;

/** Renders the sheet that `showSheet` opened. */
export function SheetHost() {
  const sheet = useOpenSheet((state) => state.sheet);
  // A sheet that crashed must not reopen when the app recovers.
  useEffect(() => () => useOpenSheet.setState({ sheet: null }), []);
  return sheet && <Fragment key={sheet.id}>{sheet.element}</Fragment>;
}

/** Opens a `Sheet` from an event handler. It outlives its caller, such as a recycled list row. */
export function showSheet(renderSheet: (onClose: () => void) => ReactNode): void {
  Keyboard.dismiss();
  const id = nextSheetId++;
  const element = renderSheet(() =>
    useOpenSheet.setState(({ sheet }) => ({ sheet: sheet?.id === id ? null : sheet })),
  );
  useOpenSheet.setState({ sheet: { id, element } });
}
