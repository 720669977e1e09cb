import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFileGlyph } from '../../components/media/file-glyphs';
import { useThumbnail } from '../../components/media/useThumbnail';
import type { FileItem } from '../../services/catalog/model';
import { IconTile } from '../../ui/IconTile';
import { useTheme } from '../../ui/useTheme';

/** Fills a page whose content is not loaded with the file's thumbnail or the glyph of its type. */
export function Poster({ file, children }: { file: FileItem; children?: ReactNode }) {
  const { uri } = useThumbnail(file);
  const { icon, tint } = getFileGlyph(useTheme(), file.mime);
  return (
    <View style={[StyleSheet.absoluteFill, styles.poster]}>
      {uri ? (
        <Image
          source={uri}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.glyph}>
          <IconTile icon={icon} tone={tint} size={112} iconSize={48} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { justifyContent: 'flex-end' },
  glyph: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
