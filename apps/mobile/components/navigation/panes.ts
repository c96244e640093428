import { router, useIsFocused, useLocalSearchParams, type Href } from 'expo-router';
import { createContext, useContext } from 'react';

/** The list of a `ListDetail`. */
export const ListPaneContext = createContext<{
  selectedId: string | undefined;
  /** The window is too narrow for both, and the record is drawn in the list's place. */
  covered: boolean;
  /** Missing when a record should open as a screen of its own. */
  select?(id: string): void;
} | null>(null);

/** The record of a `ListDetail`. */
export const DetailPaneContext = createContext<{ id: string; besideList: boolean; close(): void } | null>(null);

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Leaves this screen: it closes the pane that the screen is in, or else goes back. */
export const useLeave = () => useContext(DetailPaneContext)?.close ?? goBack;

/** The id of the record that this screen shows, whether it is a route or a pane. */
export function useRecordId(): string {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useContext(DetailPaneContext)?.id ?? id;
}

/** Opens a record beside its list where there is room, and otherwise at its own address. */
export function useOpenRecord() {
  const select = useContext(ListPaneContext)?.select;
  return (id: string | undefined, href: Href) => (select && id ? select(id) : router.push(href));
}

export const useIsSelected = (id: string | undefined) =>
  useContext(ListPaneContext)?.selectedId === id && id !== undefined;

/** Whether nothing is drawn over this screen, apart from a sheet. */
export function useIsInFront(): boolean {
  const covered = useContext(ListPaneContext)?.covered;
  return useIsFocused() && !covered;
}
