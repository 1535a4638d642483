export default {
  heading: 'Scan receipt',
  hint: 'Fit the whole receipt in the frame',
  capture: 'Take photo',
  captureFailed: 'The camera took no photo. Try again.',
  choose: 'Choose a photo',
  notAPhoto: 'That file can’t be opened as a photo',
  notAPhotoMessage: 'Choose a JPEG, PNG or WebP picture, or take a photo here.',
  manual: 'Enter manually',
  retake: 'Retake',
  retry: 'Try again',
  cancel: 'Cancel',
  reading: 'Reading the receipt…',
  downloading: 'Getting the scanner ready…',
  downloaded: '{{percent}}% downloaded. Your browser keeps it for next time.',
  searching: 'Finding the lines',
  linesRead: 'Lines read: {{done}} of {{total}}',
  saving: 'Adding the items',
  onDevice: 'The text is read on this device.',
  denied: 'Camera access is off',
  deniedMessage:
    'The camera is used only to photograph a receipt, so that you don’t have to type it. You can allow it in Settings.',
  deniedInBrowser:
    'The camera is used only to photograph a receipt, so that you don’t have to type it. You can allow it in this site’s settings, beside the address bar.',
  openSettings: 'Open Settings',
  noCamera: 'The camera isn’t available',
  cameraUnavailable:
    'It is used only to photograph a receipt. Close any other app that has it open, or choose a photo.',
  cameraNeedsHttps:
    'Browsers offer the camera only on https addresses. You can still choose a photo of the receipt, or take one from there.',
  unsupported: 'This browser can’t scan',
  unsupportedMessage:
    'Scanning needs Safari 16.4, Chrome 91, Firefox 114 or later. You can still type the items.',
  unreadable: "Couldn't read receipt",
  unreadableMessage: 'Lay it flat in good light, with every line in view.',
  scriptOnPhone:
    'The print may be blurred, or in a script that the scanner doesn’t know. It reads Latin letters only.',
  scriptInBrowser:
    'The print may be blurred, or in a script that the scanner doesn’t know. It reads Latin letters and Chinese characters only.',
  partlyRead:
    'Much of the print was blurred or in an unknown script. Check the items against the photo.',
  failed: 'The scan didn’t finish',
  failedOnPhone: 'The phone couldn’t read the photo this time.',
  failedInBrowser:
    'The scanner couldn’t be loaded or run. If trying again doesn’t help, reload the page.',
  unsaved: 'The items were read, but not added yet',
} as const;
