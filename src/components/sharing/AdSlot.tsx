import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLocked } from '../../hooks/useIsLocked';
import { usePreferences } from '../../hooks/usePreferences';
import { useViews } from '../../ui/useViews';

/** Renders nothing, not even `style`'s margins, when there is no banner to show. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }) {
  const { AdBanner } = useViews();
  const isAdFree = usePreferences((preferences) => preferences.adFree);
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [height, setHeight] = useState(0);
  if (!AdBanner || isAdFree) return null;

  // A covered screen keeps the banner's space, so that its content does not jump on return.
  if (!isFocused || isLocked) return <View style={[style, { height }]} />;
  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={style}>
      <AdBanner />
    </View>
  );
}
