import type { Profile } from '@safi/core/records';

import { useRecordStore } from '@/storage';

export function useSaveProfile(): (changes: Partial<Profile>) => Promise<unknown> {
  const { commitPersonalChanges } = useRecordStore();
  return (changes) =>
    commitPersonalChanges(({ profile }) => [{ collection: 'users', record: { ...profile, ...changes } }]);
}
