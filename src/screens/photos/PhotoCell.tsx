import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { areFilePropsEqual } from '../../components/files/file-props';
import { getItemPressProps } from '../../components/files/item-press';
import { useItemInteraction } from '../../components/files/useItemInteraction';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { MediaLabel } from '../../components/media/MediaLabel';
import type { Selection } from '../../hooks/useSelection';
import { formatPlaybackTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FileItem } from '../../services/catalog/model';
import { getMediaKind } from '../../services/photos/media-kind';
import { CheckIndicator } from '../../ui/Checkbox';
import { applyAlpha } from '../../ui/color';
import { radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';

const MARK_INSET = 6;

interface PhotoCellProps {
  file: FileItem;
  width: number;
  selection: Selection;
}

export const PhotoCell = memo(function PhotoCell({ file, width, selection }: PhotoCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const interaction = useItemInteraction(file, {
    selection,
    onPress: ({ id }) => navigation.navigate('Preview', { fileId: id, siblings: 'photos' }),
  });
  const isSelected = selection.selectedIds.has(file.id);
  const isVideo = getMediaKind(file) === 'video';
  const duration =
    isVideo && file.durationMs !== null
      ? formatPlaybackTime(Math.round(file.durationMs / 1000) * 1000)
      : undefined;
  return (
    <Touchable
      {...getItemPressProps(file.id, interaction)}
      aria-label={joinDetails(file.name, duration, file.starred && t('files.starred'))}
      style={[styles.cell, isSelected && styles.selectedCell, { width }]}
    >
      <View style={[StyleSheet.absoluteFill, isSelected && styles.selectedImage]}>
        <FileThumbnail
          file={file}
          radius={radii.control}
          iconSize={28}
          style={StyleSheet.absoluteFill}
        />
        {isVideo && <MediaLabel icon={Play} text={duration} style={styles.duration} />}
        {file.starred && <MediaLabel icon={Star} style={styles.star} />}
      </View>
      {selection.isActive && (
        <View style={styles.checkMark}>{isSelected && <CheckIndicator isRound isChecked />}</View>
      )}
    </Touchable>
  );
}, areFilePropsEqual);

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: { flexShrink: 1, borderRadius: radii.control },
  selectedCell: { backgroundColor: tones.accent.wash },
  selectedImage: { transform: [{ scale: 0.84 }] },
  duration: { position: 'absolute', bottom: MARK_INSET, end: MARK_INSET },
  star: { position: 'absolute', bottom: MARK_INSET, start: MARK_INSET },
  checkMark: {
    position: 'absolute',
    top: MARK_INSET,
    start: MARK_INSET,
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onGradient,
    backgroundColor: applyAlpha(colors.media, 0.3),
  },
}));
