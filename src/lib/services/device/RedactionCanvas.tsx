import { Image } from 'expo-image';
import { useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Region } from '@/lib/parsing/types';

import type { ImageFile } from '../types';

export interface RedactionCanvasProps {
  image: ImageFile;
  regions: Region[];
  onCapture(dataUri: string): void;
  onError(error: unknown): void;
}

const convertToPoints = (pixels: number) => pixels / PixelRatio.get();

/** Lays out `image` off screen at one image pixel per screen pixel, covers `regions`, and captures the result. */
export function RedactionCanvas({ image, regions, onCapture, onError }: RedactionCanvasProps) {
  const viewRef = useRef<View>(null);
  const width = convertToPoints(image.width);
  const height = convertToPoints(image.height);

  async function captureCanvas() {
    try {
      const dataUri = await captureRef(viewRef, {
        format: 'jpg',
        // A `tmpfile` capture can go to Android's external cache, which expo-file-system does not list.
        result: 'data-uri',
        // The default iOS strategy reports success with a blank image for a view larger than the screen.
        useRenderInContext: true,
      });
      onCapture(dataUri);
    } catch (error) {
      onError(error);
    }
  }

  return (
    <View
      ref={viewRef}
      testID="redaction-canvas"
      aria-hidden
      // Android removes a layout-only view from the native hierarchy, and then cannot capture it.
      collapsable={false}
      style={[styles.canvas, { width, height, left: -width }]}
    >
      <Image
        testID="redaction-image"
        source={{ uri: image.uri }}
        style={{ width, height }}
        contentFit="fill"
        // This image still shows the card number.
        cachePolicy="none"
        onDisplay={captureCanvas}
        onError={({ error }) => onError(new Error(error))}
      />
      {regions.map((region, index) => (
        <View
          key={index}
          testID="redaction-cover"
          style={[
            styles.cover,
            {
              left: convertToPoints(region.x),
              top: convertToPoints(region.y),
              width: convertToPoints(region.width),
              height: convertToPoints(region.height),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, overflow: 'hidden', pointerEvents: 'none' },
  cover: { position: 'absolute', backgroundColor: '#000000' },
});
