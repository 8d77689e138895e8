import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import { CompactSign } from 'jose';

const hex = (digits: string) => Buffer.from(digits, 'hex');

function der(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const size =
    length < 128 ? [length] : length < 256 ? [0x81, length] : [0x82, length >> 8, length];
  return Buffer.concat([Buffer.from([tag, ...size]), content]);
}
const sequence = (...parts: Buffer[]) => der(0x30, ...parts);
const oid = (digits: string) => der(0x06, hex(digits));
const named = (name: string) =>
  sequence(der(0x31, sequence(oid('550403'), der(0x0c, Buffer.from(name)))));
const newYear = (year: number) => der(0x17, Buffer.from(`${year % 100}0101000000Z`));

const ECDSA_SHA256 = sequence(oid('2a8648ce3d040302'));
const IS_AUTHORITY = sequence(oid('551d13'), der(0x04, sequence(der(0x01, hex('ff')))));
const mark = (digits: string) => sequence(oid(digits), der(0x04, der(0x05)));
const INTERMEDIATE_MARK = mark('2a864886f76364060201');
const SIGNER_MARK = mark('2a864886f76364060b01');
const OTHER_MARK = mark('2a864886f76364060102');

interface Party {
  name: string;
  privateKey: KeyObject;
  certificate: X509Certificate;
}

function certify(name: string, extensions: Buffer[], issuer?: Party, untilYear = 2049): Party {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const body = sequence(
    der(0xa0, der(0x02, hex('02'))),
    der(0x02, hex('01')),
    ECDSA_SHA256,
    named(issuer?.name ?? name),
    sequence(newYear(2020), newYear(untilYear)),
    named(name),
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = der(0x03, hex('00'), sign('sha256', body, issuer?.privateKey ?? privateKey));
  return {
    name,
    privateKey,
    certificate: new X509Certificate(sequence(body, ECDSA_SHA256, signature)),
  };
}

export const CHAIN_FAULTS = [
  'another root',
  'an intermediate without the mark',
  'an intermediate that is no authority',
  'an expired intermediate',
  'a signer without the mark',
  'an expired signer',
  'a signer that the intermediate did not certify',
  'two certificates',
  "a key that is not the signer's",
] as const;
type ChainFault = (typeof CHAIN_FAULTS)[number];

const ROOT = certify('Test root', [IS_AUTHORITY]);
export const ROOT_CERTIFICATE = ROOT.certificate.raw;
export const BOUGHT_AT = Date.parse('2026-03-01T10:00:00Z');

/** Signs as the App Store does, with a chain of our own that leads to `ROOT_CERTIFICATE`. */
export function signedByApple(payload: object, fault?: ChainFault): Promise<string> {
  const root = fault === 'another root' ? certify('Test root', [IS_AUTHORITY]) : ROOT;
  const certifyIntermediate = () =>
    certify(
      'Test intermediate',
      [
        ...(fault === 'an intermediate that is no authority' ? [] : [IS_AUTHORITY]),
        fault === 'an intermediate without the mark' ? OTHER_MARK : INTERMEDIATE_MARK,
      ],
      root,
      fault === 'an expired intermediate' ? 2025 : undefined,
    );
  const intermediate = certifyIntermediate();
  const signer = certify(
    'Test signer',
    [fault === 'a signer without the mark' ? OTHER_MARK : SIGNER_MARK],
    fault === 'a signer that the intermediate did not certify'
      ? certifyIntermediate()
      : intermediate,
    fault === 'an expired signer' ? 2025 : undefined,
  );
  const x5c = [signer, intermediate, root]
    .slice(0, fault === 'two certificates' ? 2 : 3)
    .map(({ certificate }) => certificate.raw.toString('base64'));
  return new CompactSign(Buffer.from(JSON.stringify({ signedDate: BOUGHT_AT, ...payload })))
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(fault === "a key that is not the signer's" ? intermediate.privateKey : signer.privateKey);
}

export function aTransaction(changes: object = {}): object {
  return {
    transactionId: '2000000000000001',
    originalTransactionId: '2000000000000001',
    bundleId: 'app.runningroutes',
    productId: 'pro',
    type: 'Non-Consumable',
    environment: 'Production',
    purchaseDate: BOUGHT_AT,
    price: 4990,
    currency: 'EUR',
    ...changes,
  };
}
