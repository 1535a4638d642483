export default {
  accountNeeded: 'Sign in to continue',
  sessionEnded: 'Your session has ended. Sign in again.',
  accountDeleted: 'This account has been deleted',
  guestTokenMalformed: 'X-Guest-Token: Use 32 to 256 random hex or base64url characters',
  signInFailed: 'That sign-in wasn’t accepted. Try again.',
  signUpClosed: 'This server isn’t taking new accounts. You can still join a bill by its link.',
  tooManyAccounts:
    'This network has made {{limit}} accounts today, which is the limit. Use another network, or come back tomorrow.',
  providerNotSetUp: 'This server is not set up for {{provider}} sign-in',
  providerUnreachable: 'The sign-in provider can’t be reached. Try again in a moment.',
  passkeysNotSetUp: 'This server is not set up for passkey sign-in',
  nameForPasskey: 'Enter your name',
  passkeyRefused: 'That passkey wasn’t accepted. Try again.',
  passkeyAlreadyAdded: 'That passkey has already been added.',
  passkeyUnknown:
    'That passkey belongs to no account here. The account may have been deleted. Choose another passkey, or create a new one.',
  signInCodeUnknown:
    'That code is wrong, used or expired. Check it, or show a new one on your other device.',
  signInCodeUnapproved: 'Enter the number on your signed-in device first.',
  checkNumberWrong: 'That isn’t the number on the device that asked.',
  localSignInOff:
    'Sign-in by name is off. Start the server with LOCAL_SIGN_IN=loopback to turn it on.',
  localSignInPublished:
    'Sign-in by name (LOCAL_SIGN_IN=loopback) is off on a server with a proxy or a public address. Use a passkey.',
  localSignInElsewhere:
    'Sign-in by name works only at localhost on the computer that runs the server. Start it with LOCAL_SIGN_IN=network to sign in from another device.',
} as const;
