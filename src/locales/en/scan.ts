export const scan = {
  takePhoto: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  enterManually: 'Enter manually',
  torchOn: 'Turn the flashlight on',
  torchOff: 'Turn the flashlight off',
  hint: 'Fit the whole receipt in the frame',
  nextPartHint: 'Overlap the last photo by a few lines',
  captureFailed: 'Couldn’t take the photo. Try again.',
  pickFailed: 'Couldn’t open that photo. Try another one.',
  allowCamera: 'Allow camera',
  useCamera: 'Use the camera',
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    'Tillday uses the camera only to photograph receipts. Allow it in your phone’s settings, or choose a photo you already have.',
  libraryDeniedTitle: 'Photo access is off',
  libraryDeniedMessage:
    'Tillday only sees the photo you choose. Allow photo access in your phone’s settings, then try again.',
  processingTitle: 'Reading your receipt',
  processingMessage: 'This happens on your phone. Nothing is uploaded.',
  unreadableTitle: 'Couldn’t read this receipt',
  unreadableMessage: 'Lay it flat in good light and fill the frame, or type in the details.',
};
