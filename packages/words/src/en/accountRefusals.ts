export default {
  localSignInOff:
    'Sign-in by name is off. Start the server with LOCAL_SIGN_IN=loopback to turn it on.',
  localSignInPublished:
    'Sign-in by name (LOCAL_SIGN_IN=loopback) is off on a server with a proxy or a public address. Use a passkey.',
  localSignInElsewhere:
    'Sign-in by name works only at localhost on the computer that runs the server. Start it with LOCAL_SIGN_IN=network to sign in from another device.',
} as const;
