import { Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { createRemoteJWKSet, errors as joseErrors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Clock } from '#platform/clock';
import { ApiError } from '#platform/http/api-error';
import { LOGGER, type Logger } from '#platform/logger';
import { Settings, type IdentityProviderSettings } from '#platform/settings';

const DISCOVERY_TIMEOUT_MS = 5_000;
const CLOCK_TOLERANCE_SECONDS = 30;
/** The jose errors that mean the provider's keys could not be fetched, not that a token is bad. */
const KEY_FETCH_ERROR_CODES = [joseErrors.JWKSTimeout.code, joseErrors.JOSEError.code];

const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
});

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });

/** Some providers send `email_verified` as a string. */
const verifiedEmailSchema = z.object({
  email: z.email().toLowerCase(),
  email_verified: z.literal([true, 'true']),
});

interface ProviderMetadata {
  issuer: string;
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  getKey: JWTVerifyGetKey;
}

export interface VerifiedIdentity {
  issuer: string;
  subject: string;
  nonce: string;
  /** Null unless the provider states that it verified the address. */
  verifiedEmail: string | null;
}

async function fetchMetadata(settings: IdentityProviderSettings): Promise<ProviderMetadata> {
  const url = `${settings.issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  const document = discoverySchema.parse(await response.json());
  if (document.issuer !== settings.issuer) {
    throw new Error(`OIDC_ISSUER is ${settings.issuer}, but the provider's is ${document.issuer}.`);
  }
  return {
    issuer: settings.issuer,
    clientId: settings.clientId,
    authorizationEndpoint: document.authorization_endpoint,
    tokenEndpoint: document.token_endpoint,
    getKey: createRemoteJWKSet(new URL(document.jwks_uri)),
  };
}

/** The OpenID Connect provider that the settings name. The server runs on while it is down. */
@Injectable()
export class IdentityProvider implements OnApplicationBootstrap {
  private metadata?: ProviderMetadata;

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    // A failure is logged, and the next sign-in tries again.
    if (this.settings.identityProvider) await Promise.allSettled([this.loadMetadata()]);
  }

  /** The origin that the web app calls to exchange an authorization code, if there is a provider. */
  getTokenOrigin(): string | null {
    const url = this.metadata?.tokenEndpoint ?? this.settings.identityProvider?.issuer;
    return url ? new URL(url).origin : null;
  }

  async loadMetadata(): Promise<ProviderMetadata> {
    const { identityProvider } = this.settings;
    if (!identityProvider) throw new ApiError('external_sign_in_disabled');
    this.metadata ??= await fetchMetadata(identityProvider).catch((error: unknown) => {
      throw this.reportOutage(error);
    });
    return this.metadata;
  }

  /** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
  async verifyIdToken(idToken: string): Promise<VerifiedIdentity> {
    const { issuer, clientId, getKey } = await this.loadMetadata();
    const { payload } = await jwtVerify(idToken, getKey, {
      issuer,
      audience: clientId,
      requiredClaims: ['exp'],
      currentDate: new Date(this.clock.getNow()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      const isTokenInvalid =
        error instanceof joseErrors.JOSEError && !KEY_FETCH_ERROR_CODES.includes(error.code);
      throw isTokenInvalid ? new ApiError('id_token_rejected') : this.reportOutage(error);
    });

    const claims = claimsSchema.safeParse(payload).data;
    if (!claims) throw new ApiError('id_token_rejected');
    const verifiedEmail = verifiedEmailSchema.safeParse(payload).data?.email ?? null;
    return { issuer, subject: claims.sub, nonce: claims.nonce, verifiedEmail };
  }

  private reportOutage(error: unknown): ApiError {
    this.logger.warn({ err: error }, 'Identity provider request failed');
    return new ApiError('identity_provider_unavailable');
  }
}
