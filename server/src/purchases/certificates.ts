import { X509Certificate, type KeyObject } from 'node:crypto';

/** 1.2.840.113635.100.6.2.1 and 1.2.840.113635.100.6.11.1, as DER writes them. */
const APPLE_INTERMEDIATE_MARK = '2a864886f76364060201';
const RECEIPT_SIGNER_MARK = '2a864886f76364060b01';
const EXTENSIONS_TAG = 0xa3;

interface DerValue {
  tag: number;
  content: Buffer;
}

function derValuesIn(bytes: Buffer = Buffer.alloc(0)): DerValue[] {
  const values: DerValue[] = [];
  for (let at = 0; at < bytes.length;) {
    const lengthByte = bytes.readUInt8(at + 1);
    const extraBytes = lengthByte > 0x7f ? lengthByte & 0x7f : 0;
    const start = at + 2 + extraBytes;
    const end = start + (extraBytes ? bytes.readUIntBE(at + 2, extraBytes) : lengthByte);
    values.push({ tag: bytes.readUInt8(at), content: bytes.subarray(start, end) });
    at = end;
  }
  return values;
}

/** Node does not list extensions, and a search of the bytes would also find one in a name. */
function hasExtension({ raw }: X509Certificate, id: string): boolean {
  const first = (bytes?: Buffer): Buffer | undefined => derValuesIn(bytes)[0]?.content;
  const signedFields = derValuesIn(first(first(raw)));
  const extensions = first(signedFields.find(({ tag }) => tag === EXTENSIONS_TAG)?.content);
  return derValuesIn(extensions).some(({ content }) => first(content)?.toString('hex') === id);
}

function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/**
 * The key of the App Store's signer, from a token's `x5c` chain. The chain must lead to one of
 * `roots`; the root that it brings along proves nothing. Throws when it does not.
 */
export function trustedSigningKey(
  x5c: string[],
  roots: X509Certificate[],
  signedAt: number,
): KeyObject {
  const [leaf, intermediate] = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!leaf || !intermediate || x5c.length !== 3) throw new Error('Expected three certificates');
  const isTrusted =
    roots.some((root) => isSignedBy(intermediate, root) && isValidAt(root, signedAt)) &&
    isSignedBy(leaf, intermediate) &&
    hasExtension(intermediate, APPLE_INTERMEDIATE_MARK) &&
    hasExtension(leaf, RECEIPT_SIGNER_MARK) &&
    isValidAt(intermediate, signedAt) &&
    isValidAt(leaf, signedAt);
  if (!isTrusted) throw new Error("The certificates are not the App Store's");
  return leaf.publicKey;
}
