import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Fits the image to its parent. Pinch or double-tap zooms about the fingers, and dragging pans. */
export function ZoomableImage({ uri, accessibilityLabel }: { uri: string; accessibilityLabel: string }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the image covering the frame. */
  const clampTransform = (scale: number, x: number, y: number) => {
    'worklet';
    const [maxX, maxY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** The transform at `scale` in which the image point under the focal point has not moved. */
  const computeZoomTransform = (scale: number, focalX: number, focalY: number) => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const [offsetX, offsetY] = [focalX - width / 2, focalY - height / 2];
    return clampTransform(
      scale,
      offsetX - (offsetX - current.x) * ratio,
      offsetY - (offsetY - current.y) * ratio,
    );
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(
      computeZoomTransform(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY),
    );
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = transform.get();
    transform.set(clampTransform(scale, x + changeX, y + changeY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) =>
      transform.set(withTiming(computeZoomTransform(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y))),
    );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={accessibilityLabel}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
