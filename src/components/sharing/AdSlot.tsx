import { useIsFocused } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useViews } from '../../hooks/useViews';

/** Renders nothing, not even `style`'s margins, when there is no banner to show. */
export function AdSlot({ style }: { style?: StyleProp<ViewStyle> }) {
  const { AdBanner } = useViews();
  const isAdFree = usePreferences((preferences) => preferences.adFree);
  const isFocused = useIsFocused();
  if (!AdBanner || isAdFree) return null;
  return <View style={style}>{isFocused && <AdBanner />}</View>;
}
