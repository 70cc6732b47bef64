export * from './flags';
export * from './rankings';
export * from './report';
export * from './reportRange';
export * from './story';
export * from './trends';
export type { UnusualCharge } from './unusualCharges';
