export default {
  notAPhoto: 'photo: Send a JPEG, PNG or WebP image',
  photoTooLarge: 'A photo can be at most {{megabytes}} MB and {{megapixels}} megapixels',
  photoTooDemanding: 'This image takes too much to open. Send it smaller, or as an ordinary JPEG.',
  noPhoto: 'This bill has no photo',
  photoNotFound: 'That photo is not on this bill',
  tooManyPhotos: 'A bill holds at most {{limit}} photos. Remove one to add another.',
  tooManyTransfers: 'Too many photos are on their way at once. Try again in a moment.',
  photoQuota:
    'An account holds at most {{megabytes}} MB of photos. Delete an old bill to make room.',
  noRoomForPhotos: 'This server has no room for more photos. The bill works without one.',
  billQuota: 'An account holds at most {{limit}} bills. Delete an old one to make room.',
  noRoomForBills: 'This server has no room for more bills. Tell whoever runs it.',

  badInput: '{{field}}: {{problem}}',
  badRequest: 'This address or request is not valid',
  bodyTooLarge: 'A request can hold at most {{kilobytes}} kB',
  nothingHere: 'Nothing is at this address',
  appNotBuilt: 'The app has not been built. Start the server with npm start.',
  guestPageNotBuilt: 'The guest page has not been built. Start the server with npm start.',
  webSocketOnly: 'Connect with a WebSocket',
  unavailable: 'The server can’t save or load bills right now. Try again in a moment.',

  tooManyRequests: 'Too many requests ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManyNetworkRequests:
    'Too many requests from this network ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManySignIns:
    'Too many sign-ins from this network ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManyJoins:
    'Too many joins from this network ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManyExpiredSignIns:
    'Too many expired sign-ins from this network ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManyUnknownLinks:
    'Too many unknown links from this network ({{perMinute}} a minute). Try again in {{seconds}} s.',
  tooManyBillSockets: 'A bill has at most {{limit}} live connections',
  tooManyNetworkSockets: 'One network has at most {{limit}} live connections',
  tooManyServerSockets: 'This server has at most {{limit}} live connections',
} as const;
