// Loaded before the server by the provider tests: its calls to a provider go to the local issuer.
const { fetch } = globalThis;
globalThis.fetch = (url, init) => fetch(process.env.ISSUER_URL + new URL(url).pathname, init);
