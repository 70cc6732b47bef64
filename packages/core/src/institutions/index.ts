export * from './directory';
export * from './findInstitution';
export type { Institution, InstitutionKind } from './institution';
export * from './searchInstitutions';
