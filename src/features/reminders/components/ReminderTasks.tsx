import type { ReactNode } from 'react';

export function ReminderTasks(): ReactNode {
  return null;
}
