import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Gradient } from '../../ui/Gradient';
import { Icon } from '../../ui/Icon';
import { selectTint } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { RULE_KIND_STYLES } from './rule-kinds';

const TILES = [
  { ...RULE_KIND_STYLES.camera, position: { top: 112, start: 0 } },
  { ...RULE_KIND_STYLES.videos, position: { top: 138, start: 71 } },
  { ...RULE_KIND_STYLES.documents, position: { top: 112, start: 142 } },
];

/** Three kinds of file below the cloud that they go to. */
export function BackupArt() {
  const { colors, categoryTints } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.art}>
      <View style={styles.cloud}>
        <Gradient radius={radii.hero} />
        <Icon icon={CloudUpload} size={52} color={colors.onGradient} />
      </View>
      {TILES.map(({ icon, tintIndex, position }) => (
        <View key={tintIndex} style={[styles.tile, position]}>
          <Icon icon={icon} size={28} color={selectTint(categoryTints, tintIndex).color} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  art: { width: 200, height: 200, alignItems: 'center' },
  cloud: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    boxShadow: shadows.hero,
  },
  tile: {
    position: 'absolute',
    padding: 15,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
}));
