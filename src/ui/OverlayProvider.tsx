import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DialogHost } from './dialogs';
import { layoutStyles } from './layout-styles';
import { SheetHost } from './sheets';
import { ToastHost } from './toast';
import { useModalCount } from './useModal';

/** Draws sheets, dialogs and toasts above `children`, in the same window, so the lock covers them. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const hasModal = useModalCount((count) => count > 0);
  return (
    <View style={layoutStyles.fill}>
      <PortalProvider>
        {/* A native View ignores aria-modal, so the content behind a modal is hidden explicitly. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={hasModal}
          importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}
          style={layoutStyles.fill}
        >
          {children}
        </View>
        <SheetHost />
      </PortalProvider>
      <DialogHost />
      <ToastHost />
    </View>
  );
}
