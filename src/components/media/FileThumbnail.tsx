import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { FileItem } from '../../services/catalog/model';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/useTheme';
import { getFileGlyph } from './file-glyphs';
import { useThumbnail } from './useThumbnail';

interface FileThumbnailProps {
  file: FileItem;
  size?: number;
  radius?: number;
  iconSize?: number;
  /** Replaces the square `size`. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative. Shows the glyph of the file's type if it has no thumbnail. */
export function FileThumbnail({
  file,
  size = 44,
  radius = Math.round(size * 0.36),
  iconSize = Math.round(size * 0.55),
  style = { width: size, height: size },
}: FileThumbnailProps) {
  const theme = useTheme();
  const { uri, hasThumbnail } = useThumbnail(file);
  const { icon, tint } = getFileGlyph(theme, file.mime);
  // The type's tint would flash in every cell that scrolls into view.
  const backgroundColor = hasThumbnail ? theme.colors.line : tint.wash;
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: radius, backgroundColor }, style]}>
      {!hasThumbnail && <Icon icon={icon} size={iconSize} color={tint.color} />}
      {uri && (
        <Image
          source={uri}
          recyclingKey={uri}
          // The default policy would keep a second, unbounded copy on disk.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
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
