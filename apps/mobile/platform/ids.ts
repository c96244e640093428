import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` would need HTTPS in a browser. */
export const newId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
