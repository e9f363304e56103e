import { createPrivateKey, hash, randomUUID, type KeyObject } from 'node:crypto';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import * as z from 'zod';
import type { AppleSignIn } from '../../core/api/account.ts';
import { messageOf, Refusal } from '../errors.ts';
import { unavailable } from '../http/asRefusal.ts';
import { callVendor } from '../http/callVendor.ts';
import type { AppleSettings } from '../settings.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const SECRET_LIFE_SECONDS = 300;

/** `clientId` is the bundle id for a sign-in on iOS, and the Services ID for one on Android. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

/** What a server-to-server notification says of an Apple Account. */
export interface AppleEvent {
  type: string;
  subject: string;
  at: Date;
}

export interface Apple {
  /** Checks the identity token and spends the code, which works once, so a sign-in cannot be replayed. */
  signIn(credential: AppleSignIn): Promise<AppleGrant & { subject: string }>;
  revoke(grant: AppleGrant): Promise<void>;
  readEvent(payload: string): Promise<AppleEvent>;
  /**
   * Offers Apple a made-up code under each client id, and fails if it refuses the client. Apple may refuse the code
   * before it looks at the key's signature, so only a real sign-in proves the key.
   */
  tryClients(): Promise<void>;
}

const claimsSchema = z.object({ sub: z.string().min(1), aud: z.string(), nonce: z.string() });
const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const failureSchema = z.object({ error: z.string() });

// Apple's documentation shows an object and seconds. Developers report receiving JSON text and milliseconds.
const eventSchema = z.preprocess(
  (events) => (typeof events === 'string' ? JSON.parse(events) : events),
  z.object({ type: z.string(), sub: z.string(), event_time: z.number() }),
);
const LEAST_MILLISECONDS = 1e11;

const notApples = (): Refusal =>
  new Refusal('unauthorized', "This is not one of Apple's notifications for this app.");

const notConfirmed = (): Refusal =>
  new Refusal('unauthorized', 'Apple did not confirm this sign-in. Try again.');

/** Read at start-up, so that a damaged key stops the server and not each sign-in. */
function readTeamKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    throw new Refusal(
      'bad_request',
      'APPLE_PRIVATE_KEY is damaged. It must be the whole text of the .p8 file.',
    );
  }
}

export function createApple(vendors: AppleSettings, now: () => Date): Apple {
  const teamKey = readTeamKey(vendors.APPLE_PRIVATE_KEY);
  const clientIds = [vendors.APPLE_BUNDLE_ID, vendors.APPLE_SERVICES_ID];
  const keys = createRemoteJWKSet(new URL(`${vendors.APPLE_URL}/auth/keys`));

  // An unknown key is the token's fault. Any other failure here is Apple's or the network's.
  const findKey: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw unavailable(new Error(`Apple's keys could not be read: ${messageOf(error)}`));
    });

  async function signedClaims(
    token: string,
    requiredClaims: string[],
    refusal: () => Refusal,
  ): Promise<JWTPayload> {
    const { payload } = await jwtVerify(token, findKey, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: clientIds,
      requiredClaims,
      currentDate: now(),
    }).catch((error) => {
      throw error instanceof Refusal ? error : refusal();
    });
    return payload;
  }

  async function verify(identityToken: string, nonce: string): Promise<z.infer<typeof claimsSchema>> {
    const payload = await signedClaims(identityToken, ['exp'], notConfirmed);
    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== hash('sha256', nonce)) throw notConfirmed();
    return claims;
  }

  async function form(clientId: string, fields: Record<string, string>): Promise<RequestInit> {
    const issuedAt = Math.floor(now().getTime() / 1000);
    const secret = await new SignJWT({ iss: vendors.APPLE_TEAM_ID, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: vendors.APPLE_KEY_ID })
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + SECRET_LIFE_SECONDS)
      .sign(teamKey);
    return {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
    };
  }

  /** Null when Apple rejects the code itself. */
  async function exchange(clientId: string, code: string): Promise<z.infer<typeof tokensSchema> | null> {
    const request = await form(clientId, {
      grant_type: 'authorization_code',
      code,
      ...(clientId === vendors.APPLE_SERVICES_ID && { redirect_uri: vendors.APPLE_REDIRECT_URI }),
    });
    return callVendor('Apple', `${vendors.APPLE_URL}/auth/token`, request, (status, body) => {
      if (status === 200) return tokensSchema.parse(JSON.parse(body));
      const reason = status === 400 ? failureSchema.parse(JSON.parse(body)).error : `status ${status}`;
      if (reason !== 'invalid_grant') throw new Error(reason);
      return null;
    });
  }

  return {
    async signIn({ identityToken, nonce, authorizationCode }) {
      const { sub: subject, aud: clientId } = await verify(identityToken, nonce);
      const tokens = await exchange(clientId, authorizationCode);
      // Without this, a stolen identity token would pass with a code from the thief's own Apple ID.
      if (!tokens || decodeJwt(tokens.id_token).sub !== subject) throw notConfirmed();
      return { subject, clientId, refreshToken: tokens.refresh_token };
    },

    async revoke({ clientId, refreshToken }) {
      const request = await form(clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
      await callVendor('Apple', `${vendors.APPLE_URL}/auth/revoke`, request, (status) => {
        if (status !== 200) throw new Error(`status ${status}`);
      });
    },

    async readEvent(payload) {
      const { events } = await signedClaims(payload, ['events'], notApples);
      const { type, sub: subject, event_time: time } = eventSchema.parse(events);
      return { type, subject, at: new Date(time < LEAST_MILLISECONDS ? time * 1000 + 999 : time) };
    },

    async tryClients() {
      for (const clientId of clientIds) {
        await exchange(clientId, randomUUID()).catch((error: Error) => {
          throw new Error(`${messageOf(error.cause)}, for ${clientId}`);
        });
      }
    },
  };
}
