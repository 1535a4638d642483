export const SECURITY_SCHEMES = {
  session: {
    type: 'http',
    scheme: 'bearer',
    description: 'From `POST /api/sessions`. It wins over a guest token',
  },
  guest: {
    type: 'apiKey',
    in: 'header',
    name: 'X-Guest-Token',
    description:
      '32 to 256 hex or base64url characters: 128 or more random bits, made by the client',
  },
} as const;

/** Any one entry will do, and an empty entry asks for nothing. */
type Security = Record<string, string[]>[];

export const SESSION: Security = [{ session: [] }];
export const SESSION_OR_NONE: Security = [...SESSION, {}];
export const ANY_TOKEN: Security = [...SESSION, { guest: [] }];
export const ANY_TOKEN_OR_NONE: Security = [...ANY_TOKEN, {}];
