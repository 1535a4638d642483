export default {
  provider: { google: 'Google', apple: 'Apple', microsoft: 'Microsoft', passkey: 'Passkey' },
  signInWith: {
    passkey: 'Sign in with a passkey',
    google: 'Sign in with Google',
    apple: 'Sign in with Apple',
    microsoft: 'Sign in with Microsoft',
  },
  signedInWith: {
    local: 'Signed in with a local account',
    passkey: 'Signed in with a passkey',
    google: 'Signed in with Google',
    apple: 'Signed in with Apple',
    microsoft: 'Signed in with Microsoft',
  },
  failure: {
    cancelled: '{{provider}} sign-in was cancelled.',
    failed: '{{provider}} sign-in didn’t work.',
    notConfigured: '{{provider}} sign-in isn’t set up on this server.',
    noPasskey:
      'This device has no passkey for this app. Create one, or use a code from a device that is signed in.',
    passkeyHeld: 'This device already has a passkey for your account.',
    passkeysUnsupported:
      'This device can’t use passkeys. They need a screen lock and a password manager.',
  },
  unavailable: 'Not set up here',
  passkeysElsewhere: 'Passkeys work at {{domain}}, on a device that supports them.',
  signUpClosed: 'This server isn’t taking new accounts.',
  code: {
    use: 'Use a code from another device',
    useTitle: 'Sign in with a code',
    label: 'Code',
    whereToFind:
      'On a device that is signed in, open Settings and choose “Sign in another device”.',
    ask: 'Ask to sign in',
    enterThere: 'To sign in as {{name}}, enter this number on the device that shows the code.',
    show: 'Sign in another device',
    qr: 'QR code that opens Sign-in on your other device',
    howToUse:
      'Scan this with your other device, or type the code on its Sign-in screen. It works once, for 5 minutes.',
    asked:
      'A device is asking to sign in, and will get your whole account. Go on only if it’s yours and you’re holding it.',
    number: 'Number shown on that device',
    approve: 'Sign it in',
    approved: 'Your other device is signing in',
    addPasskeyHere: 'Add a passkey in Settings, so that this device can sign in by itself.',
    over: 'This code has been used or has expired.',
    renew: 'Show a new code',
  },
  newAccount: 'New here? Create a passkey',
  newAccountTitle: 'Create an account',
  newAccountName: 'Name on your bills',
  newAccountHint: 'You’ll sign in with your fingerprint, face or screen lock.',
  createPasskey: 'Create passkey',
  section: 'Account',
  addPasskey: 'Add a passkey',
  passkeyAdded: 'Passkey added',
  onePasskey:
    'One passkey is your only way in. If you lose it and no device is still signed in, nobody can recover your account or bills. Add another on a second device.',
  signOut: {
    title: 'Sign out?',
    unsaved: 'You have changes to a bill that aren’t saved. Signing out erases them.',
    offline:
      'You’re offline, so you can’t sign back in yet. The server ends this session when the app next connects.',
    stay: 'Stay signed in',
    anyway: 'Sign out anyway',
  },
  delete: 'Delete account',
  deleteWarning:
    'This deletes your account and the bills that you host, with their links and photos. It can’t be undone.',
  deleteElsewhere:
    'On other people’s bills you become “Deleted user”. If a bill is locked or someone has paid, what you owed and paid stays on it, so that nobody else’s amount changes.',
  deleted: 'Your account has been deleted.',
  deleteConfirmation: 'Type DELETE to confirm',
  deleteForGood: 'Delete my account',
} as const;
