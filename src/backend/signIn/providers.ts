import {importPKCS8, SignJWT} from 'jose';
import {PROVIDERS, type Provider} from '../../common/schemas/session';
import type {Config} from '../config';
import {Refusal} from '../http/refusal';

export type ProviderSettings = {
  issuer: string;
  clientId: string;
  clientSecret(): Promise<string>;
  /** Added to the authorization request. */
  parameters: Record<string, string>;
};

function google(config: Config): ProviderSettings | undefined {
  const {GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: secret} = config;
  if (!clientId || !secret) return undefined;
  return {
    issuer: config.GOOGLE_ISSUER,
    clientId,
    clientSecret: async () => secret,
    parameters: {prompt: 'select_account'},
  };
}

function apple(config: Config): ProviderSettings | undefined {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: key,
  } = config;
  if (!clientId || !teamId || !keyId || !key) return undefined;
  return {
    issuer: config.APPLE_ISSUER,
    clientId,
    // Apple's client secret is a token signed with the developer's key.
    clientSecret: async () =>
      new SignJWT()
        .setProtectedHeader({alg: 'ES256', kid: keyId})
        .setIssuer(teamId)
        .setSubject(clientId)
        .setAudience(config.APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(await importPKCS8(key, 'ES256')),
    parameters: {response_mode: 'form_post'},
  };
}

const SETTINGS = {google, apple};

export function offeredProviders(config: Config): Provider[] {
  return PROVIDERS.filter(provider => SETTINGS[provider](config));
}

export function notOffered(): Refusal {
  return new Refusal(
    'sign_in_unavailable',
    'This server does not offer that way to sign in.',
  );
}

export function settingsOf(
  config: Config,
  provider: Provider,
): ProviderSettings {
  const settings = SETTINGS[provider](config);
  if (!settings) throw notOffered();
  return settings;
}
