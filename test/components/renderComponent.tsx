import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { OverlayProvider } from '@/components';
import { createTranslator, type Translator } from '@/i18n';
import { AppProviders } from '@/session/AppProviders';
import { flushUpdates } from './flushUpdates';
import { createTestServices, type TestServices, type TestServicesOptions } from './testServices';

/** Renders `element` with services, theme and overlays. It loads no screen, navigator or record store. */
export async function renderComponent(
  element: ReactElement,
  options: TestServicesOptions = {},
): Promise<TestServices & { t: Translator }> {
  const testServices = createTestServices(options);
  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <AppProviders services={testServices.services}>
        <OverlayProvider>{children}</OverlayProvider>
      </AppProviders>
    );
  }
  render(element, { wrapper: Providers });
  await flushUpdates();
  return { ...testServices, t: createTranslator(options.language ?? 'en') };
}
