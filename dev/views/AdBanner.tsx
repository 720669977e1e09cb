import { StyleSheet, Text, View } from 'react-native';

/** Occupies the space of a standard 320 × 50 banner. */
export function AdBanner() {
  return (
    <View style={styles.banner} testID="ad-banner">
      <Text style={styles.text}>Advertisement</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 50, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 13 },
});
