import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import { sign } from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

/** Apple's verifier requires these marker extensions. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

interface Party {
  name: string;
  publicKey: string;
  privateKey: string;
}

export interface CertificateChain {
  /** Base64 DER. */
  rootCertificate: string;
  /** Returns a JWS in the App Store's format, with the chain in its `x5c` header. */
  signPayload: (payload: object) => string;
}

export function generateEcKeyPair(): Omit<Party, 'name'> {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(subject: Party, issuer: Party, extensions: { extname: string }[]): string {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw.toString('base64');
}

export function createCertificateChain(): CertificateChain {
  const root = { name: 'Test Root', ...generateEcKeyPair() };
  const intermediate = { name: 'Test Intermediate', ...generateEcKeyPair() };
  const leaf = { name: 'Test Leaf', ...generateEcKeyPair() };
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_CONSTRAINT]);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER]),
    rootCertificate,
  ];
  return {
    rootCertificate,
    signPayload: (payload) => sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
  };
}
