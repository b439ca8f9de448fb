import { useEffect } from 'react';

import { useServices } from './useServices';

/** Deletes the camera's and the picker's copies when the screen closes, whether or not the user saved. */
export function useTemporaryFileCleanup() {
  const services = useServices();
  useEffect(
    () => () => {
      services
        .clearTemporaryFiles()
        .catch((error) => services.errorLog.recordError('clearTemporaryFiles', error));
    },
    [services],
  );
}
