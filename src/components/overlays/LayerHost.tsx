import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useTheme } from '@/theme';
import { TRANSITION_DURATION_MS, type LayerStore } from './layerStore';

// react-native-animatable replaces a duration of 0 with its default of one second.
const REDUCED_TRANSITION_DURATION_MS = 1;

const ANIMATIONS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

export function LayerHost({ store, isHidden }: { store: LayerStore; isHidden: boolean }): ReactNode {
  const { colorScheme } = useTheme();
  const { layers, removeLayer } = useStore(store);
  const navigation = useContext(NavigationContainerRefContext);
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion() ? REDUCED_TRANSITION_DURATION_MS : TRANSITION_DURATION_MS;
  const activeLayer = isHidden ? undefined : layers.findLast((layer) => layer.status === 'open');

  // Each modal consumes Android's back button, even while its layer is suspended.
  function handleBackButton(): void {
    if (activeLayer) activeLayer.onRequestClose();
    else if (!isHidden && navigation?.canGoBack()) navigation.goBack();
  }

  return layers.map((layer) => (
    <View
      key={layer.id}
      aria-hidden={layer !== activeLayer}
      pointerEvents={layer === activeLayer ? 'auto' : 'none'}
      className="absolute inset-0 overflow-hidden"
      style={{ display: isHidden || layer.status === 'suspended' ? 'none' : 'flex' }}
      onAccessibilityEscape={layer.onRequestClose}
    >
      <Modal
        {...ANIMATIONS[layer.placement]}
        isVisible={layer.status !== 'closing'}
        coverScreen={false}
        useNativeDriver
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        // The default backdrop is a screen reader stop with no label.
        customBackdrop={
          <Pressable aria-hidden accessible={false} className="flex-1 bg-scrim" onPress={layer.onRequestClose} />
        }
        backdropOpacity={colorScheme === 'dark' ? 0.7 : 0.45}
        deviceHeight={frame.height}
        onBackButtonPress={handleBackButton}
        onModalHide={() => removeLayer(layer.id)}
        style={{ margin: 0 }}
      >
        {layer.content}
      </Modal>
    </View>
  ));
}
