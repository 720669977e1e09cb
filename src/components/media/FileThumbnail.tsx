import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FileItem } from '../../services/catalog/model';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/useTheme';
import { getFileGlyph } from './file-glyphs';
import { useThumbnailUri } from './useThumbnailUri';

interface FileThumbnailProps {
  file: FileItem;
  size?: number;
  radius?: number;
  iconSize?: number;
  /** Replaces the square `size`. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative. Shows the glyph of the file's type until a thumbnail is available. */
export function FileThumbnail({
  file,
  size = 44,
  radius = Math.round(size * 0.36),
  iconSize = Math.round(size * 0.55),
  style = { width: size, height: size },
}: FileThumbnailProps) {
  const uri = useThumbnailUri(file);
  const { icon, tint } = getFileGlyph(useTheme(), file.mime);
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderRadius: radius, backgroundColor: tint.wash }, style]}
    >
      {uri ? (
        // The default policy would keep a second, unbounded copy on disk.
        <Image
          source={uri}
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={icon} size={iconSize} color={tint.color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
