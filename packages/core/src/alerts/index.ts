export * from './alert';
export * from './bankPattern';
export * from './findAmountCandidates';
export * from './normalizeAlertText';
export * from './parseAlert';
export type { AlertToken } from './token';
export * from './tokenizeAlert';
export * from './vocabulary/keywords';
