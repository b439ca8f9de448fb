import { useEffect, useEffectEvent, useState } from 'react';
import { create } from 'zustand';

import { type ScannedPhoto, scanPhoto } from '@/lib/drafts/scanPhoto';

import { useServices } from './useServices';

/** A photo picked while Android had destroyed the activity. Not a route parameter, which any link could set. */
export const useRecoveredPhotoStore = create<{ uri: string | null }>(() => ({ uri: null }));

type ScanStep =
  { name: 'capture' } | { name: 'processing'; uri: string } | { name: 'unreadable'; photo: ScannedPhoto };

/** The steps from the camera to recognized rows. Leaving `processing` discards its result. */
export function usePhotoScan(onRecognized: (rows: string[], photo: ScannedPhoto) => void) {
  const services = useServices();
  const [step, setStep] = useState<ScanStep>(() => {
    const { uri } = useRecoveredPhotoStore.getState();
    return uri === null ? { name: 'capture' } : { name: 'processing', uri };
  });
  const reportRows = useEffectEvent(onRecognized);

  useEffect(() => {
    if (step.name !== 'processing') return;
    useRecoveredPhotoStore.setState({ uri: null });
    let isCancelled = false;
    void scanPhoto(services, step.uri).then((result) => {
      if (isCancelled) return;
      if (result.kind === 'recognized') reportRows(result.rows, result.photo);
      else setStep({ name: 'unreadable', photo: result.photo });
    });
    return () => {
      isCancelled = true;
    };
  }, [services, step]);

  return {
    step,
    processPhoto: (uri: string) => setStep({ name: 'processing', uri }),
    returnToCapture: () => setStep({ name: 'capture' }),
  };
}
