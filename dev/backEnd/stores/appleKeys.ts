import { generateKeyPairSync, KeyObject, type webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);
/** Apple marks its intermediate and signing certificates with these extensions. */
const [INTERMEDIATE, SIGNER] = ['1.2.840.113635.100.6.2.1', '1.2.840.113635.100.6.11.1'];

async function certify(name: string, mark?: string, by?: { name: string; keys: CryptoKeyPair }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${by?.name ?? name}`,
    publicKey: keys.publicKey,
    signingKey: (by?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(mark !== SIGNER),
      ...(mark ? [new Extension(mark, false, ASN1_NULL)] : []),
    ],
  });
  return { name, keys, base64: certificate.toString('base64') };
}

/** A certificate chain shaped like Apple's, and an In-App Purchase key, new for each run. */
export async function createAppleKeys() {
  const root = await certify('Stand-in root');
  const intermediate = await certify('Stand-in intermediate', INTERMEDIATE, root);
  const signer = await certify('Stand-in signer', SIGNER, intermediate);
  const x5c = [signer, intermediate, root].map(({ base64 }) => base64);
  return {
    rootCertificate: root.base64,
    apiKeys: generateKeyPairSync('ec', { namedCurve: 'P-256' }),
    sign: (payload: object) =>
      new SignJWT({ ...payload, signedDate: Date.now() })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(signer.keys.privateKey as webcrypto.CryptoKey)),
  };
}
