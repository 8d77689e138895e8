import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Settings } from '../settings';
import { AppStore } from './appStore';
import { GoogleApi, serviceAccountSchema } from './googleApi';
import { PlayStore } from './playStore';

/** A wrong file stops the server at its start, rather than a buyer at the till. */
function readSettingFile<Content>(
  path: string,
  expected: string,
  parse: (bytes: Buffer) => Content,
): Content {
  try {
    return parse(readFileSync(path));
  } catch {
    // The cause stays out, as a parser's message may quote the private key.
    throw new Error(`${expected}, but ${path} cannot be read as one (see docs/purchases.md)`);
  }
}

/** Undefined when the operator has not set this store up. */
export function openAppStore(settings: Settings): AppStore | undefined {
  const roots = settings.APPLE_ROOT_CERTIFICATES?.split(',').map((path) =>
    readSettingFile(
      path.trim(),
      'APPLE_ROOT_CERTIFICATES must name a certificate',
      (bytes) => new X509Certificate(bytes),
    ),
  );
  return roots && new AppStore(roots, settings.APPLE_BUNDLE_ID, settings.PRO_PRODUCT_ID);
}

/** Undefined when the operator has not set this store up. */
export function openPlayStore(settings: Settings): PlayStore | undefined {
  if (!settings.GOOGLE_SERVICE_ACCOUNT) return undefined;
  const account = readSettingFile(
    settings.GOOGLE_SERVICE_ACCOUNT,
    "GOOGLE_SERVICE_ACCOUNT must name a service account's key file",
    (bytes) => serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  );
  const api = new GoogleApi(account, settings.GOOGLE_API_URL.replace(/\/$/, ''));
  return new PlayStore(api, settings.GOOGLE_PACKAGE_NAME, settings.PRO_PRODUCT_ID);
}
