export { AuthorRow } from './components/AuthorRow';
export { RemovalNotices } from './components/RemovalNotices';
export { SharedLedgersRow } from './components/SharedLedgersRow';
export { SharedLedgerTasks } from './components/SharedLedgerTasks';
export { LedgerSwitcher } from './components/switcher/LedgerSwitcher';
export { LedgerTabLayout } from './components/switcher/LedgerTabLayout';
export { useAuthorLabel } from './hooks/useMemberName';
export { sharedLedgerScreens, type SharedLedgerParamList } from './routes';
