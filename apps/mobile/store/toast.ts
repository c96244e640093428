import { create } from 'zustand';

interface ToastState {
  message: string | null;
  shownAt: number;
  /** The message answers something that was done on a customer's screen. */
  forCustomer: boolean;
  /** A customer holds the device. Any other message may name another's oven, so it waits until they hand it back. */
  withCustomer: boolean;
}

export const useToast = create<ToastState>(() => ({
  message: null,
  shownAt: 0,
  forCustomer: false,
  withCustomer: false
}));

export const toast = (message: string, { forCustomer = false } = {}) =>
  useToast.setState({ message, forCustomer, shownAt: Date.now() });

export const shownMessage = ({ message, forCustomer, withCustomer }: ToastState) =>
  withCustomer && !forCustomer ? null : message;

/** Holds messages back until the function that it gives is called. */
export function handToCustomer(): () => void {
  useToast.setState({ withCustomer: true });
  return () => useToast.setState({ withCustomer: false });
}
