import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout-styles';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { SeekBar, SKIP_SECONDS } from './SeekBar';
import type { Playback } from './usePlayback';

interface PlayerControlsProps {
  playback: Playback;
  /** Also adds the mute button, which balances the row. */
  onEnterFullscreen?: () => void;
}

export function PlayerControls({ playback, onEnterFullscreen }: PlayerControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isPlaying, isMuted, position, seekTo } = playback;
  return (
    <View style={[layoutStyles.column, styles.controls]}>
      <SeekBar playback={playback} />
      <View style={styles.buttons}>
        {onEnterFullscreen && (
          <IconButton
            icon={isMuted ? VolumeX : Volume2}
            tone="neutral"
            label={isMuted ? t('preview.player.unmute') : t('preview.player.mute')}
            onPress={playback.toggleMute}
          />
        )}
        <IconButton
          icon={RotateCcw}
          label={t('preview.player.skipBack')}
          onPress={() => seekTo(position - SKIP_SECONDS)}
        />
        <Touchable
          aria-label={isPlaying ? t('common.pause') : t('preview.player.play')}
          onPress={playback.togglePlayback}
          style={styles.playButton}
        >
          <Icon icon={isPlaying ? Pause : Play} size={24} color={colors.page} fill={colors.page} />
        </Touchable>
        <IconButton
          icon={RotateCw}
          label={t('preview.player.skipForward')}
          onPress={() => seekTo(position + SKIP_SECONDS)}
        />
        {onEnterFullscreen && (
          <IconButton
            icon={Maximize}
            tone="neutral"
            label={t('preview.player.fullScreen')}
            onPress={onEnterFullscreen}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, direction }) => ({
  controls: { paddingHorizontal: spacing.list, paddingBottom: spacing.sm },
  buttons: {
    // Playback runs from left to right in every language.
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  playButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
