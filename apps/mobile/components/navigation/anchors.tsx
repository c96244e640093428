import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

export interface Focusable {
  focus(): void;
}

/** Measuring every place is too slow to do while the screen scrolls, so it waits for this long a rest. */
const REST_MS = 120;
/** After a rotation the rows take their new shape in more than one layout. */
const RESHAPING_MS = 600;

/** Lets any part of a screen scroll to a named place in it, and put the focus there. */
export class Anchors {
  private readonly places = new Map<string, View>();
  private readonly fields = new Map<string, Focusable>();
  private readonly listeners = new Set<() => void>();
  private readonly revealListeners = new Set<(id: string) => void>();
  /** The place that the person was last taken to. */
  current: string | null = null;
  content: View | null = null;
  /** The part of the content that is in view. */
  private inView = { top: 0, height: 0 };
  /** The first place that begins in view, and how far down. Nothing is kept while the screen is at its top. */
  private bookmark: { id: string; below: number } | null = null;
  /** The place that `moveTo` last jumped to. While it is at the top it is the bookmark, and nothing is measured. */
  private jump: { id: string; top: number } | null = null;
  private resting?: ReturnType<typeof setTimeout>;
  private width = 0;
  private reshapedAt = 0;
  scrollTo: (y: number, animated: boolean) => void = () => undefined;

  set(id: string, view: View | null): void {
    if (view) this.places.set(id, view);
    else this.places.delete(id);
  }

  /** Names the field that takes the focus when the person is taken to a place. */
  setField(id: string, field: Focusable | null): void {
    if (field) this.fields.set(id, field);
    else this.fields.delete(id);
  }

  noteView(change: Partial<Anchors['inView']>): void {
    this.inView = { ...this.inView, ...change };
    if (change.top === undefined) return;
    clearTimeout(this.resting);
    const { jump } = this;
    if (jump && Math.abs(jump.top - change.top) <= SPACE.m) {
      this.bookmark = { id: jump.id, below: 0 };
      return;
    }
    this.jump = null;
    this.resting = setTimeout(() => this.setBookmark(), REST_MS);
  }

  private setBookmark(): void {
    const { content, inView } = this;
    content?.measure((_x, _y, width) => {
      // The scroll came from a change of width that has yet to be reported, and not from the person.
      if (Math.abs(width - this.width) > 1) return;
      this.bookmark = null;
      if (inView.top <= 0) return;
      for (const [id, place] of this.places) {
        place.measureLayout(content, (_left, y) => {
          const below = y - inView.top;
          if (below >= 0 && below < (this.bookmark?.below ?? inView.height)) this.bookmark = { id, below };
        });
      }
    });
  }

  /** Rows are taller on a narrow screen, so after a change of width the same offset would show other rows. */
  noteLayout(width: number): void {
    // A screen that another covers has no width.
    if (!width) return;
    if (Math.abs(width - this.width) > 1) [this.width, this.reshapedAt] = [width, Date.now()];
    const { bookmark, content } = this;
    if (!bookmark || !content || Date.now() - this.reshapedAt > RESHAPING_MS) return;
    clearTimeout(this.resting);
    this.places.get(bookmark.id)?.measureLayout(content, (_x, y) => this.scrollTo(y, false));
  }

  has = (id: string) => this.places.has(id);

  /** Calls back whenever the person is sent to a place, for what waits to be drawn there. */
  onReveal(listener: (id: string) => void): () => void {
    this.revealListeners.add(listener);
    return () => void this.revealListeners.delete(listener);
  }

  reveal(id: string): void {
    for (const listener of this.revealListeners) listener(id);
    if (this.content) this.places.get(id)?.measureLayout(this.content, (_x, y) => this.scrollTo(y, true));
  }

  /**
   * Takes the person to a place, ready to type. While the place is in full view nothing scrolls. Otherwise it jumps to
   * the top at once: a glide would still be moving when the next tap fell.
   */
  moveTo(id: string): void {
    const [place, field] = [this.places.get(id), this.fields.get(id)];
    if (!place || !this.content) return;
    const { top, height } = this.inView;
    place.measureLayout(this.content, (_x, y, _width, ownHeight) => {
      if (y >= top && y + ownHeight <= top + height) return;
      this.jump = { id, top: y };
      this.scrollTo(y, false);
    });
    if (field) field.focus();
    // The row takes the focus and not its first button, which a second Enter would press.
    else if (Platform.OS === 'web') place.focus();
    else Keyboard.dismiss();
    this.mark(id);
  }

  mark(id: string | null): void {
    this.current = id;
    for (const listener of this.listeners) listener();
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}

export const AnchorsContext = createContext(new Anchors());
export const useAnchors = () => useContext(AnchorsContext);

export function useIsCurrent(id: string): boolean {
  const anchors = useAnchors();
  return useSyncExternalStore(anchors.subscribe, () => anchors.current === id);
}

/** A ref for the field that takes the focus at this place. */
export function useFieldAt(id: string) {
  const anchors = useAnchors();
  return useCallback((field: Focusable | null) => anchors.setField(id, field), [anchors, id]);
}

/** A part of a screen that can be scrolled to by its id. */
export function Place({ id, ...props }: ViewProps & { id: string }) {
  const anchors = useAnchors();
  const ref = useCallback((view: View | null) => anchors.set(id, view), [anchors, id]);
  return <View ref={ref} collapsable={false} {...props} />;
}
