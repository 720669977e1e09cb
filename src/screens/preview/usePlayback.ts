import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

const POSITION_INTERVAL_MS = 250;

export type Playback = ReturnType<typeof usePlayback>;

/** The player is a mutable native object, and assignment is its interface. */
function updatePlayer(
  player: VideoPlayer,
  values: Partial<Pick<VideoPlayer, 'currentTime' | 'muted'>>,
) {
  Object.assign(player, values);
}

/** Plays `uri` as soon as it is ready. Times are in seconds. */
export function usePlayback(uri: string, onError: () => void) {
  const player = useVideoPlayer(uri);
  const isFocused = useIsFocused();
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const [position, setPosition] = useState(0);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  const duration = hasLoaded && Number.isFinite(player.duration) ? player.duration : 0;

  function seekTo(seconds: number) {
    const currentTime = Math.min(Math.max(seconds, 0), duration);
    updatePlayer(player, { currentTime });
    setPosition(currentTime);
  }

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (status === 'error') reportError();
  }, [status]);
  useEffect(() => {
    if (hasLoaded) player.play();
  }, [player, hasLoaded]);
  useEffect(() => {
    if (hasLoaded && !isFocused) player.pause();
  }, [player, hasLoaded, isFocused]);
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setPosition(player.currentTime), POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    seekTo(0);
  });

  return {
    player,
    isPlaying,
    isMuted,
    position,
    duration,
    seekTo,
    togglePlayback: () => (isPlaying ? player.pause() : player.play()),
    toggleMute: () => updatePlayer(player, { muted: !isMuted }),
  };
}
