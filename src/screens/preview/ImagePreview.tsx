import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { useSwipeLock } from './Pager';
import { Poster } from './Poster';
import type { ViewerProps } from './viewer-props';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
/** Below `MAX_SCALE`, because Android refuses to draw a bitmap of more than 100 MB. */
const DETAIL_SCALE = 2.5;

export function ImagePreview({ file, page, uri, onError }: ViewerProps & { uri: string }) {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const scale = useSharedValue(1);
  const [isZoomed, setIsZoomed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, page.size) : page.size;

  useSwipeLock(page, page.isActive && isZoomed);
  useAnimatedReaction(
    () => scale.get() > 1,
    (isEnlarged, wasEnlarged) => {
      if (isEnlarged !== wasEnlarged) scheduleOnRN(setIsZoomed, isEnlarged);
    },
  );
  useEffect(() => {
    if (!page.isActive) zoomRef.current?.reset(false);
  }, [page.isActive]);

  // The library's own double tap always zooms to `maxScale`.
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    // eslint-disable-next-line react-hooks/refs -- `onEnd` only stores its callback.
    .onEnd(({ x, y }) => {
      if (isZoomed) zoomRef.current?.reset(true);
      else zoomRef.current?.zoom(DOUBLE_TAP_SCALE, { x, y });
    });

  return (
    <>
      {!aspectRatio && <Poster file={file} />}
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        panEnabled={isZoomed}
        tapsEnabled={false}
        onUpdate={(state) => {
          'worklet';
          scale.set(state.scale);
        }}
      >
        <GestureDetector gesture={doubleTap}>
          <View
            accessible
            role="img"
            aria-label={file.name}
            style={[styles.frame, { width, height }]}
          >
            <Image
              source={uri}
              accessibilityLabel=""
              contentFit="contain"
              // A cache would keep the decrypted image after the app has deleted its file.
              cachePolicy="none"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
            {isZoomed && (
              // An image is decoded at its layout size, so a zoomed one needs a larger layout.
              <Image
                source={uri}
                accessibilityLabel=""
                cachePolicy="none"
                style={[
                  styles.detail,
                  { width: width * DETAIL_SCALE, height: height * DETAIL_SCALE },
                ]}
              />
            )}
          </View>
        </GestureDetector>
      </ResumableZoom>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-only' },
  detail: { position: 'absolute', transform: [{ scale: 1 / DETAIL_SCALE }] },
});
