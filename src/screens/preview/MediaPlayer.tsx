import { VideoView } from 'expo-video';
import Music from 'lucide-react-native/icons/music';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { PlayerControls } from './PlayerControls';
import { usePlayback } from './usePlayback';
import type { ViewerProps } from './viewer-props';

const MAX_COVER_SIZE = 264;

export function MediaPlayer({
  page,
  uri,
  isAudio,
  onError,
}: ViewerProps & { uri: string; isAudio: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const playback = usePlayback(uri, onError);
  const viewRef = useRef<VideoView>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  // The system's full-screen player would stay above the lock screen.
  const canEnterFullscreen = usePreferences(({ lockEnabled }) => !lockEnabled && !isAudio);
  const coverSize = Math.min(MAX_COVER_SIZE, page.size.height * 0.42);
  return (
    <>
      <View style={[styles.stage, !isAudio && styles.videoStage]}>
        <VideoView
          ref={viewRef}
          player={playback.player}
          nativeControls={isFullscreen}
          fullscreenOptions={{ enable: canEnterFullscreen }}
          onFullscreenEnter={() => setIsFullscreen(true)}
          onFullscreenExit={() => setIsFullscreen(false)}
          contentFit="contain"
          playsInline
          // Android's default surface neither moves with the pager nor hides under a cover.
          surfaceType="textureView"
          style={[StyleSheet.absoluteFill, styles.video, isAudio && styles.hidden]}
        />
        {isAudio && (
          <HeroCard style={[styles.cover, { width: coverSize, height: coverSize }]}>
            <Icon icon={Music} size={coverSize / 3} strokeWidth={1.5} color={colors.onGradient} />
          </HeroCard>
        )}
      </View>
      <PlayerControls
        playback={playback}
        onEnterFullscreen={
          canEnterFullscreen ? () => void viewRef.current?.enterFullscreen() : undefined
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  videoStage: { backgroundColor: colors.media },
  video: { width: '100%', height: '100%' },
  hidden: { opacity: 0 },
  cover: { alignItems: 'center', justifyContent: 'center' },
}));
