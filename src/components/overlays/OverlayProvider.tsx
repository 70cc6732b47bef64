import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmationHost } from './ConfirmationHost';
import { settleConfirmation } from './confirmationStore';
import { LayerHost } from './LayerHost';
import { createLayerStore, LayerStoreContext } from './layerStore';
import { ToastHost } from './ToastHost';
import { dismissToast } from './toastStore';

interface OverlayProviderProps extends PropsWithChildren {
  /** Hides every sheet, dialog and toast. They keep their state, typed text included. */
  isHidden?: boolean;
}

/**
 * Draws sheets, dialogs and toasts above `children`. Mount it inside every provider that their content needs.
 * They are ordinary views, not native modals: iOS presents only one of those at a time, and above any lock screen.
 */
export function OverlayProvider({ isHidden = false, children }: OverlayProviderProps): ReactNode {
  const [store] = useState(createLayerStore);
  const hasOpenLayer = useStore(store, ({ layers }) => layers.some((layer) => layer.status === 'open'));

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  // An Undo or a confirmation must not outlive the account that it belongs to.
  useEffect(
    () => () => {
      dismissToast();
      settleConfirmation(false);
    },
    [],
  );

  return (
    <LayerStoreContext value={store}>
      <View className="flex-1">
        <View aria-hidden={hasOpenLayer && !isHidden} collapsable={false} className="flex-1">
          {children}
        </View>
        <ConfirmationHost />
        <LayerHost store={store} isHidden={isHidden} />
        {!isHidden && <ToastHost hasOpenLayer={hasOpenLayer} />}
      </View>
    </LayerStoreContext>
  );
}
