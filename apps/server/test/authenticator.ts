import { createHash, createPrivateKey, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const ORIGIN = 'http://localhost:3000';
const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_KEY = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const bytes = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
const clientData = (type, challenge) =>
  Buffer.from(JSON.stringify({ type, challenge, origin: ORIGIN }));
/** The counter stays at 0, as it does in passkeys that sync between devices. */
const authenticatorData = (flags) =>
  Buffer.concat([sha256(new URL(ORIGIN).hostname), Buffer.from([flags, 0, 0, 0, 0])]);

function credential({ id }, fields) {
  const response = Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, Buffer.from(value).toString('base64url')]),
  );
  return { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response };
}

/** A P-256 passkey held in software, as plain JSON. */
export function newPasskey() {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { id: randomBytes(16).toString('base64url'), key: privateKey.export({ format: 'jwk' }) };
}

/** The body of `POST /passkeys`. */
export function registration(passkey, challenge) {
  const id = bytes(passkey.id);
  const coseKey = new Map([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, bytes(passkey.key.x)],
    [-3, bytes(passkey.key.y)],
  ]);
  const authData = Buffer.concat([
    authenticatorData(PRESENT_AND_VERIFIED | HOLDS_KEY),
    Buffer.alloc(16),
    Buffer.from([id.length >> 8, id.length & 0xff]),
    id,
    isoCBOR.encode(coseKey),
  ]);
  const attestation = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
  const fields = {
    clientDataJSON: clientData('webauthn.create', challenge),
    attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
  };
  return { challenge, credential: credential(passkey, fields) };
}

/** The body of `POST /sessions`. */
export function assertion(passkey, challenge) {
  const data = authenticatorData(PRESENT_AND_VERIFIED);
  const clientDataJSON = clientData('webauthn.get', challenge);
  const key = createPrivateKey({ key: passkey.key, format: 'jwk' });
  const signature = sign('sha256', Buffer.concat([data, sha256(clientDataJSON)]), key);
  const fields = { clientDataJSON, authenticatorData: data, signature };
  return { provider: 'passkey', challenge, credential: credential(passkey, fields) };
}
