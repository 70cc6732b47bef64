export * from './inviteCode';
export * from './members';
