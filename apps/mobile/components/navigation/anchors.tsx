import { createContext, useCallback, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

/** Lets any part of a screen scroll to a named place in it. */
export class Anchors {
  private readonly places = new Map<string, View>();
  content: View | null = null;
  scrollTo: (y: number) => void = () => undefined;

  set(id: string, view: View | null): void {
    if (view) this.places.set(id, view);
    else this.places.delete(id);
  }

  has = (id: string) => this.places.has(id);

  reveal(id: string): void {
    if (this.content) this.places.get(id)?.measureLayout(this.content, (_x, y) => this.scrollTo(y));
  }
}

export const AnchorsContext = createContext(new Anchors());
export const useAnchors = () => useContext(AnchorsContext);

/** A part of a screen that can be scrolled to by its id. */
export function Place({ id, ...props }: ViewProps & { id: string }) {
  const anchors = useAnchors();
  const ref = useCallback((view: View | null) => anchors.set(id, view), [anchors, id]);
  return <View ref={ref} collapsable={false} {...props} />;
}
