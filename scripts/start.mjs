// Starts the built server. On a machine with no public address, its owner can sign in by name.
if (!process.env.PUBLIC_URL) process.env.LOCAL_SIGN_IN ||= 'loopback';
await import('../dist/server/main.js');
