// The open design. Each Editor screen has a jotai store of its own, so its history starts fresh.
import { atom, createStore, useAtomValue, useStore, type Atom } from 'jotai';
import { useMemo } from 'react';
import type { Edit } from '@/src/core/design/edits';
import * as history from '@/src/core/design/history';
import type { History } from '@/src/core/design/history';
import type { Design } from '@/src/core/design/schema';

export type EditorSheet = 'add' | 'layer' | 'palette' | 'symmetry' | 'history' | 'rename' | 'export';

/** What Undo, Redo or a jump has just done. */
export interface Travel {
  from: History;
  to: History;
}

const openedAtom = atom<History | null>(null);
const historyAtom = atom((get) => get(openedAtom)!);
const sheetAtom = atom<EditorSheet | null>(null);
const travelAtom = atom<Travel | null>(null);

const derived = <T>(pick: (state: History) => T): Atom<T> => atom((get) => pick(get(historyAtom)));
const shownAtom = derived(history.shownOf);
const presentAtom = derived(history.presentOf);
const unsavedAtom = derived(history.isUnsaved);
const selectedAtom = derived((state) => state.selected);
const entriesAtom = derived((state) => state.entries);
const indexAtom = derived((state) => state.index);

export function createEditorStore(design: Design) {
  const store = createStore();
  store.set(openedAtom, history.openHistory(design));
  return store;
}

/** The design as last committed. It does not change during a drag. */
export const usePresent = () => useAtomValue(presentAtom);
/** The design with any drag's preview. */
export const useShown = () => useAtomValue(shownAtom);
export const useUnsaved = () => useAtomValue(unsavedAtom);
export const useSelected = () => useAtomValue(selectedAtom);
export const useOpenSheet = () => useAtomValue(sheetAtom);
export const useTravel = () => useAtomValue(travelAtom);
export const useEntries = () => ({ entries: useAtomValue(entriesAtom), index: useAtomValue(indexAtom) });

/** One value of the shown design, so that a drag redraws only the control that it moves. `pick` must be stable. */
export const useShownValue = <T>(pick: (design: Design) => T) =>
  useAtomValue(useMemo(() => atom((get) => pick(get(shownAtom))), [pick]));

/** Everything that changes the open design. The object is stable, and using it subscribes to nothing. */
export function useEditor() {
  const store = useStore();
  return useMemo(() => {
    const change = (step: (state: History) => History) => {
      const from = store.get(historyAtom);
      const to = step(from);
      store.set(openedAtom, to);
      const layerGone = !history.presentOf(to).layers.some(({ id }) => id === from.selected);
      if (store.get(sheetAtom) === 'layer' && (layerGone || !to.selected)) store.set(sheetAtom, null);
      return { from, to };
    };
    const travel = (step: (state: History) => History) => {
      const moved = change(step);
      if (moved.from.index !== moved.to.index) store.set(travelAtom, moved);
    };
    return {
      present: () => store.get(presentAtom),
      commit: (edit: Edit) => void change((state) => history.commit(state, edit)),
      beginDrag: () => void change(history.beginDrag),
      preview: (edit: Edit) => void change((state) => history.preview(state, edit)),
      endDrag: () => void change(history.endDrag),
      cancelDrag: () => void change(history.cancelDrag),
      undo: () => travel(history.undo),
      redo: () => travel(history.redo),
      jump: (index: number) => travel((state) => history.jump(state, index)),
      markSaved: (design: Design) => void change((state) => history.markSaved(state, design)),
      openSheet: (sheet: EditorSheet) => store.set(sheetAtom, sheet),
      closeSheet: () => store.set(sheetAtom, null),
      openLayer(id: string) {
        change((state) => history.select(state, id));
        store.set(sheetAtom, 'layer');
      },
    };
  }, [store]);
}
