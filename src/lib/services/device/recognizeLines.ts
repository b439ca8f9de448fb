// The package throws on the first call, not on import, where its native module is not linked.
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { OcrLine } from '@/lib/parsing/types';

import { getIosModule } from '../../../../modules/tillday-ios';

async function recognizeWithMlKit(uri: string): Promise<OcrLine[]> {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks
    .flatMap(({ lines }) => lines)
    .map(({ text, cornerPoints }) => (cornerPoints ? { text, cornerPoints: [...cornerPoints] } : { text }));
}

/** ML Kit uploads usage metrics. Only Android can deny it the network, so iOS uses Apple Vision. */
export async function recognizeLines(uri: string): Promise<OcrLine[]> {
  // ML Kit would download an http(s) URI.
  if (!uri.startsWith('file://') || !new File(uri).exists) {
    throw new Error('uri must be the file:// URI of an existing image');
  }
  return Platform.OS === 'ios' ? getIosModule().recognizeLines(uri) : recognizeWithMlKit(uri);
}
