import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export const TRANSITION_DURATION_MS = 240;

/** One sheet or dialog. */
export interface Layer {
  id: string;
  placement: 'bottom' | 'center';
  /** `suspended`: its screen lost focus, so it is hidden and keeps its state. `closing`: it is animating out. */
  status: 'open' | 'suspended' | 'closing';
  content: ReactNode;
  onRequestClose: () => void;
}

interface LayerState {
  /** In drawing order: the last one is on top. */
  layers: Layer[];
  upsertLayer: (layer: Layer) => void;
  closeLayer: (id: string) => void;
  removeLayer: (id: string) => void;
}

export type LayerStore = StoreApi<LayerState>;

export function createLayerStore(): LayerStore {
  return createStore<LayerState>((set) => ({
    layers: [],
    upsertLayer: (layer) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map((existing) => (existing.id === layer.id ? layer : existing))
          : [...layers, layer],
      })),
    closeLayer: (id) =>
      set(({ layers }) => ({
        layers: layers
          .filter((layer) => layer.id !== id || layer.status !== 'suspended')
          .map((layer) => (layer.id === id ? { ...layer, status: 'closing' } : layer)),
      })),
    removeLayer: (id) => set(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
  }));
}

export const LayerStoreContext = createContext<LayerStore | undefined>(undefined);
