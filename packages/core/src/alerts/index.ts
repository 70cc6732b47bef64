export * from './alert';
export * from './patterns/bankPattern';
export * from './findAmountCandidates';
export * from './tokens/normalizeAlertText';
export * from './parseAlert';
export type { AlertToken } from './tokens/token';
export * from './tokens/tokenizeAlert';
export * from './vocabulary/keywords';
