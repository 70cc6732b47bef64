import type { IntakeRequest, IntakeResponse } from '@safi/core/api';
import type { AccountData } from '@safi/core/records';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createTranslator, type Translator } from '@/i18n';
import { resetAccountStores } from '@/session/accountStores';
import { App } from '../../App';
import { loadAccount } from '../../dev/automation/testRecords';
import { tryNavigate, type AppRoute } from '../../dev/preview/appRoute';
import { flushUpdates } from './flushUpdates';
import { createTestServices, type TestServices, type TestServicesOptions } from './testServices';

export interface RenderAppOptions extends TestServicesOptions {
  route?: AppRoute;
  /** Configures the fakes before the app starts. */
  prepareFakes?: (testServices: TestServices) => Promise<unknown> | void;
}

export interface RenderedApp extends TestServices {
  t: Translator;
  openRoute: (route: AppRoute) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Passes a bank text through the real intake. */
  sendAlert: (request: IntakeRequest) => Promise<IntakeResponse>;
  /** Returns what the server holds once pending work has finished. */
  getServerData: (ledgerId?: string) => Promise<AccountData>;
  /** Mounts the app again on the same storage. */
  restartApp: () => Promise<void>;
}

async function openRoute(route: AppRoute): Promise<void> {
  await waitFor(() => {
    if (!tryNavigate(route)) throw new Error(`No mounted navigator has the route ${JSON.stringify(route)}`);
  });
  await flushUpdates();
}

/** Renders the whole app on the fakes and waits until it has started. Query it with `screen`. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const testServices = createTestServices(options);
  const { services, backend, userId } = testServices;

  async function startApp(): Promise<void> {
    // A new process starts with empty module-level stores.
    resetAccountStores();
    render(<App services={services} />);
    await flushUpdates();
  }

  await options.prepareFakes?.(testServices);
  await startApp();
  if (options.route) await openRoute(options.route);

  return {
    ...testServices,
    t: createTranslator(options.language ?? 'en'),
    openRoute,
    async setOnline(isOnline) {
      act(() => services.connectivity.setOnline(isOnline));
      await flushUpdates();
    },
    async sendAlert(request) {
      const response = await act(() => backend.deliverAlert(userId, request));
      await flushUpdates();
      return response;
    },
    async getServerData(ledgerId) {
      await flushUpdates();
      return loadAccount(userId, backend.server.getRecords(), services.clock.getNow()).getData(ledgerId);
    },
    async restartApp() {
      screen.unmount();
      await flushUpdates();
      await startApp();
    },
  };
}
