import { create } from 'zustand';

import type { Region } from '@/lib/parsing/types';
import { withTimeout } from '@/lib/utilities/withTimeout';

import type { ImageFile, ImageProcessor, PhotoRedactor } from '../types';
import { RedactionCanvas, type RedactionCanvasProps } from './RedactionCanvas';

const CAPTURE_TIMEOUT_MS = 10_000;

type CaptureRequest = RedactionCanvasProps & { id: number };

export function createPhotoRedactor(imageProcessor: ImageProcessor): PhotoRedactor {
  const useRequests = create<{ requests: CaptureRequest[] }>(() => ({ requests: [] }));
  let nextId = 0;

  function Host() {
    const { requests } = useRequests();
    return requests.map(({ id, ...props }) => <RedactionCanvas key={id} {...props} />);
  }

  async function captureDataUri(image: ImageFile, regions: Region[]): Promise<string> {
    const id = nextId++;
    const capture = new Promise<string>((onCapture, onError) => {
      useRequests.setState(({ requests }) => ({
        requests: [...requests, { id, image, regions, onCapture, onError }],
      }));
    });
    try {
      return await withTimeout(
        capture,
        CAPTURE_TIMEOUT_MS,
        `The image was not captured within ${CAPTURE_TIMEOUT_MS} ms`,
      );
    } finally {
      useRequests.setState(({ requests }) => ({ requests: requests.filter((request) => request.id !== id) }));
    }
  }

  return {
    Host,
    async paintOver(image, regions) {
      const uri = await captureDataUri(image, regions);
      return imageProcessor.compressImage({ ...image, uri }, Math.max(image.width, image.height));
    },
  };
}
