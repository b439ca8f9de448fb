import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const URI = 'file:///cache/ImagePicker/photo.heic';
const PICKED = { canceled: false, assets: [{ uri: URI, width: 3024, height: 4032, type: 'image' }] };
const CANCELLED = { canceled: true, assets: null };

test('returns the picked photo', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED);

  expect(await photoPicker.pickPhoto()).toEqual({ kind: 'picked', uri: URI });
});

test('reports a dismissed picker as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await photoPicker.pickPhoto()).toEqual({ kind: 'cancelled' });
});

test.each(['ERR_MISSING_CAMERA_PERMISSION', 'ERR_USER_REJECTED_PERMISSIONS'])(
  'reports %s as denied',
  async (code) => {
    launchImageLibraryAsync.mockRejectedValue(Object.assign(new Error('Rejected'), { code }));

    expect(await photoPicker.pickPhoto()).toEqual({ kind: 'denied' });
  },
);

test('rejects for an error that is not about permission', async () => {
  launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error('Failed'), { code: 'ERR_FAILED_TO_READ_IMAGE' }),
  );

  await expect(photoPicker.pickPhoto()).rejects.toThrow('Failed');
});

test('recovers the photo that was picked while the activity was destroyed', async () => {
  getPendingResultAsync.mockResolvedValue(PICKED);

  expect(await photoPicker.recoverPendingPhoto()).toBe(URI);
});

test.each([[null], [CANCELLED], [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }]])(
  'recovers no photo from the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.recoverPendingPhoto()).toBeNull();
  },
);
