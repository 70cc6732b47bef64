import { StatementError } from '../errors';

type Signatures<Format> = readonly (readonly [Format, RegExp])[];

const SIGNATURE_LENGTH = 1024;

const BINARY_FORMATS: Signatures<'image' | 'zip' | 'xls' | 'pdf'> = [
  ['image', /^(?:\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp)/],
  ['zip', /^PK\x03\x04/],
  ['xls', /^\xd0\xcf\x11\xe0/],
  ['pdf', /%PDF-\d/],
];

const TEXT_FORMATS: Signatures<'ofx' | 'qif' | 'markup'> = [
  ['ofx', /^OFXHEADER|<\??OFX[\s>]/i],
  ['qif', /^!(?:Type:|Account\s|Option:)/im],
  ['markup', /^MIME-Version|^<(?!\?xml)|^<[^]*<(?:\w+:|!doctype )?(?:Workbook|html|table|office:document)\b/i],
];

/** Formats that banks and finance apps also offer, by the name that the refusal shows. */
const UNSUPPORTED_FORMATS: Signatures<string> = [
  ['MT940', /^:20:[^]*^:25:/m],
  ['CAMT', /^<[^]*:camt\.05\d/],
  ['BAI2', /^01,.*\/\s+02,/],
  ['JSON', /^(?:\[\s*)?\{\s*"/],
  ['RTF', /^\{\\rtf/],
  ['SQLite', /^SQLite format 3/],
  ['GZIP', /^\x1f\x8b/],
  ['RAR', /^Rar!/],
  ['7z', /^7z\xbc\xaf/],
];

function findFormat<Format>(signatures: Signatures<Format>, start: string): Format | undefined {
  return signatures.find(([, pattern]) => pattern.test(start))?.[0];
}

function assertSupportedFormat(start: string): void {
  const formatName = findFormat(UNSUPPORTED_FORMATS, start);
  if (formatName) throw new StatementError('unsupported', formatName);
}

/** The format comes from the content, because banks misname their files. Returns undefined for text. */
export function detectBinaryFormat(bytes: Uint8Array): 'image' | 'zip' | 'xls' | 'pdf' | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const format = findFormat(BINARY_FORMATS, start);
  if (!format) assertSupportedFormat(start);
  return format;
}

export function detectTextFormat(text: string): 'ofx' | 'qif' | 'markup' | 'csv' {
  const start = text.trimStart().slice(0, SIGNATURE_LENGTH);
  if (start === '') throw new StatementError('empty');
  assertSupportedFormat(start);
  const format = findFormat(TEXT_FORMATS, start);
  if (!format && start.startsWith('<')) throw new StatementError('unsupported', 'XML');
  return format ?? 'csv';
}
