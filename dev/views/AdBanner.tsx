import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/ui/Text';
import { useTheme } from '../../src/ui/useTheme';

/** Occupies the height of a standard 320 × 50 banner. */
export function AdBanner() {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.inset }]}>
      <Text variant="detail" color="secondary">
        Advertisement
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 50, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
