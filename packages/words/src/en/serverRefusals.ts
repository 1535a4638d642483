export default {
  notAPhoto: 'photo: Send a JPEG, PNG or WebP image',
  photoTooLarge: 'A photo can be at most {{megabytes}} MB and {{megapixels}} megapixels',
  photoTooLong: 'A photo can be at most {{pixels}} pixels long',
  photoTooDemanding: 'This image takes too much to open. Send it smaller, or as an ordinary JPEG.',
  photosHostOnly: 'Only the host can do that',
  photosLocked: 'This bill is locked',
  noPhoto: 'This bill has no photo',
  photoNotFound: 'That photo is not on this bill',
  tooManyPhotos: 'A bill holds at most {{limit}} photos. Remove one to add another.',
  tooManyUploads: 'Too many photos are being sent at once. Try again in a moment.',
} as const;
