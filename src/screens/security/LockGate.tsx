import { Fragment, useState, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { InertView } from '../../ui/InertView';
import { Logo } from '../../ui/Logo';
import { createThemedStyles } from '../../ui/useTheme';
import { LockScreen } from './LockScreen';

/** On iOS, a share sheet or a full-screen player is presented above the root view. */
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Mounts `children` at the first unlock and keeps them, so that later ones return to the same screen. */
export function LockGate({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { isLocked, isCovered } = useStore(useEngine().appLock.store);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <>
      <InertView isInert={isLocked}>{hasBeenUnlocked && children}</InertView>
      {(isLocked || isCovered) && (
        <TopLayer>
          {isLocked ? (
            <LockScreen />
          ) : (
            <View style={[StyleSheet.absoluteFill, styles.cover]}>
              <Logo size={88} />
            </View>
          )}
        </TopLayer>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
