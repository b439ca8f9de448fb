import { useEffect } from 'react';

import { runAndLogFailure } from '@/lib/receipts/appContext';
import type { Services } from '@/lib/services/types';

import { useAppContext } from './useAppContext';

let openDraftCount = 0;

export const hasOpenDraft = () => openDraftCount > 0;

/**
 * An unsaved draft's photos are temporary files, and a reminder can open another receipt above its screen. The
 * returned services therefore clear nothing while a draft is open; the last one to close does.
 */
export function deferTemporaryFileCleanup(services: Services): Services {
  return {
    ...services,
    async clearTemporaryFiles() {
      if (!hasOpenDraft()) await services.clearTemporaryFiles();
    },
  };
}

/** Keeps the temporary files while the screen is open, and deletes them when it closes, saved or not. */
export function useTemporaryFileCleanup() {
  const context = useAppContext();
  useEffect(() => {
    openDraftCount += 1;
    return () => {
      openDraftCount -= 1;
      void runAndLogFailure(context, 'clearTemporaryFiles', context.clearTemporaryFiles);
    };
  }, [context]);
}
