import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SessionController, SessionState } from './sessionController';

export const SessionContext = createContext<SessionController | undefined>(undefined);

export function useSession(): SessionState & Pick<SessionController, 'endSession'> {
  const controller = use(SessionContext);
  if (!controller) throw new Error('useSession requires a SessionProvider ancestor');
  return { ...useStore(controller.state), endSession: controller.endSession };
}
