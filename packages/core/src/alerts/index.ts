export * from './alert';
export * from './findCandidateAmounts';
export * from './parseAlert';
export * from './patterns/bankPattern';
export * from './tokens/normalizeAlertText';
export type { AlertToken } from './tokens/token';
export * from './tokens/tokenizeAlert';
export * from './vocabulary/keywords';
