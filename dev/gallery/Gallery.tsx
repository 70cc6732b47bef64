import '../../global.css';

import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components';
import { useServices } from '@/services/services';
import { ThemeProvider } from '@/theme';
import { ChartsPage } from './pages/ChartsPage';
import { ControlsPage } from './pages/ControlsPage';
import { FormPage } from './pages/FormPage';
import { HomePage } from './pages/HomePage';
import { ListPage } from './pages/ListPage';
import { ReviewPage } from './pages/ReviewPage';
import { StatesPage } from './pages/StatesPage';
import { UnconfiguredPage } from './pages/UnconfiguredPage';

const PAGES: Record<string, ComponentType> = {
  charts: ChartsPage,
  controls: ControlsPage,
  form: FormPage,
  home: HomePage,
  list: ListPage,
  review: ReviewPage,
  states: StatesPage,
  unconfigured: UnconfiguredPage,
};

/** Shows the design system with sample content and no account. */
export function Gallery({ page }: { page: string }): ReactNode {
  const { systemUi } = useServices();
  const Page = PAGES[page];
  if (!Page) throw new Error(`page "${page}" is not one of: ${Object.keys(PAGES).join(', ')}`);
  return (
    <GestureHandlerRootView>
      <ThemeProvider systemUi={systemUi}>
        <OverlayProvider>
          <Page />
        </OverlayProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
