export * from './planOnboarding';
