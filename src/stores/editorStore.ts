import {
  type Layer,
  type Layout,
  LAYOUT_MAX_IMAGE_COUNT,
  LAYOUT_MAX_SLOT_COUNT,
  layoutSchema,
} from '@boothline/domain';
import { createStore, type StoreApi } from 'zustand';

import { replaceLayer } from '../services/templates/layoutEdits';

export const UNDO_LIMIT = 100;

export type EditorPanel = 'layer' | 'layers' | 'layout' | 'ornament' | 'background';
export type LayoutLimit = 'slot' | 'image' | 'layer';

export interface EditorState {
  layout: Layout;
  /** Oldest first. */
  past: Layout[];
  /** The next redo first. */
  future: Layout[];
  /** The `mergeKey` of the last change. */
  mergeKey: string | null;
  selectedId: string | null;
  panel: EditorPanel | null;
  /** Why the last change was refused. */
  exceededLimit: LayoutLimit | null;
}

export interface EditorStore extends StoreApi<EditorState> {
  /**
   * Returns false, and changes nothing, if the server would refuse the result. Consecutive changes
   * with one `mergeKey`, such as keystrokes, are undone together.
   */
  changeLayout(change: (layout: Layout) => Layout, mergeKey?: string): boolean;
  changeLayer(layer: Layer, mergeKey?: string): void;
  /** Adds `layer` on top and selects it. */
  addLayer(layer: Layer): boolean;
  selectLayer(layerId: string | null): void;
  openPanel(panel: EditorPanel | null): void;
  undo(): void;
  redo(): void;
}

function findExceededLimit({ layers }: Layout): LayoutLimit {
  const countLayers = (type: Layer['type']): number =>
    layers.filter((layer) => layer.type === type).length;
  if (countLayers('slot') > LAYOUT_MAX_SLOT_COUNT) return 'slot';
  return countLayers('image') > LAYOUT_MAX_IMAGE_COUNT ? 'image' : 'layer';
}

export function getSelectedLayer({ layout, selectedId }: EditorState): Layer | undefined {
  return layout.layers.find(({ id }) => id === selectedId);
}

export function createEditorStore(initialLayout: Layout): EditorStore {
  const transientState = { mergeKey: null, exceededLimit: null };
  const store = createStore<EditorState>(() => ({
    ...transientState,
    layout: initialLayout,
    past: [],
    future: [],
    selectedId: null,
    panel: null,
  }));

  function changeLayout(change: (layout: Layout) => Layout, mergeKey?: string): boolean {
    const state = store.getState();
    const layout = change(state.layout);
    if (!layoutSchema.safeParse(layout).success) {
      store.setState({ exceededLimit: findExceededLimit(layout) });
      return false;
    }
    const isMerged = mergeKey === state.mergeKey;
    const past = isMerged ? state.past : [...state.past, state.layout].slice(-UNDO_LIMIT);
    store.setState({ layout, past, future: [], mergeKey: mergeKey ?? null, exceededLimit: null });
    return true;
  }

  function selectLayer(selectedId: string | null): void {
    const { panel } = store.getState();
    const keepsPanel = panel === 'layers' || (panel === 'layer' && selectedId !== null);
    store.setState({ ...transientState, selectedId, panel: keepsPanel ? panel : null });
  }

  return {
    ...store,
    changeLayout,
    selectLayer,
    changeLayer: (layer, mergeKey) =>
      void changeLayout(
        (layout) => replaceLayer(layout, layer),
        mergeKey && `${layer.id}/${mergeKey}`,
      ),
    addLayer(layer) {
      const isAdded = changeLayout((layout) => ({ ...layout, layers: [...layout.layers, layer] }));
      if (isAdded) selectLayer(layer.id);
      return isAdded;
    },
    openPanel: (panel) => store.setState({ ...transientState, panel }),
    undo() {
      const { past, layout, future } = store.getState();
      const previous = past.at(-1);
      if (!previous) return;
      const history = { past: past.slice(0, -1), layout: previous, future: [layout, ...future] };
      store.setState({ ...transientState, ...history });
    },
    redo() {
      const { past, layout, future } = store.getState();
      const [next, ...rest] = future;
      if (!next) return;
      store.setState({ ...transientState, past: [...past, layout], layout: next, future: rest });
    },
  };
}
