import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { useIsScreenFocused } from '../layout/useIsScreenFocused';
import { LayerStoreContext, type Layer } from './layerStore';

/**
 * Draws `children` in `OverlayProvider` for as long as it is mounted.
 * They receive the contexts above that provider, and the navigation and route of the owning screen.
 */
export function LayerPortal({
  placement,
  onRequestClose,
  children,
}: PropsWithChildren<Pick<Layer, 'placement' | 'onRequestClose'>>): null {
  const store = useContext(LayerStoreContext);
  if (!store) throw new Error('A sheet or dialog must be rendered inside OverlayProvider');
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const status = useIsScreenFocused() ? 'open' : 'suspended';

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      store.getState().closeLayer(id);
    };
  }, [store, id]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    store.getState().upsertLayer({ id, placement, status, content, onRequestClose });
  });

  return null;
}
