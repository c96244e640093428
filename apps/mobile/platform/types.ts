import type { Point } from '@ovens/domain';
import type { FileStore } from '@ovens/sync';
import type { ReactElement, RefObject } from 'react';
import type { ImageSourcePropType, View } from 'react-native';

/** What each `.web.ts` twin in this folder must match. */

export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string | null): Promise<void>;
}

export interface PhotoFiles extends FileStore {
  /** Copies an image to a path under the app's documents, and resolves with its size in bytes. */
  keep(path: string, uri: string): Promise<number>;
  write(path: string, bytes: ArrayBuffer): Promise<void>;
  /** The path of each file in a folder. */
  list(folder: string): Promise<string[]>;
  /** An address that `Image` can show, or null if the file is gone. */
  uriOf(path: string): Promise<string | null>;
  /** The file as a multipart field. */
  part(path: string, name: string): Promise<Blob>;
  /** An image on the server, which needs the token. */
  remote(url: string, headers: Record<string, string>): Promise<ImageSourcePropType>;
}

export type PhotoSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  name: string;
  mayBeTransparent?: boolean;
}

export interface Images {
  /** `denied` is the camera's permission. A `stuck` picker opens again only after a restart. */
  pick(source: PhotoSource, several: boolean): Promise<PickedImage[] | 'denied' | 'stuck'>;
  /** What a picker that was opened at this time gave after the app had been killed. */
  interrupted(source: PhotoSource, since: number): Promise<PickedImage[]>;
  /** The address of an upright copy whose longer side is at most `side`. Rejects if the file is not an image. */
  shrink(image: PickedImage, side: number, quality: number): Promise<string>;
}

export interface Documents {
  share(name: string, type: string, bytes: ArrayBuffer): Promise<void>;
  /** Deletes the copies that sharing left in the app. What the person saved elsewhere stays. */
  forgetShared(): void;
  /** Lets the person choose a CSV file, and gives it as a multipart field. */
  pickTable(): Promise<{ name: string; part: Blob } | null>;
}

export interface Shell {
  /** The server's address, where the app was served by it. */
  origin: string | null;
  start(): void;
  /** Rejects if the barcode reader cannot be loaded, which the camera itself would not report. */
  loadScanner(): Promise<unknown>;
  setLanguage(language: string): void;
  /** Makes what the system draws, such as a date picker or the keyboard, follow the app's theme. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Hears serials from a keyboard-style scanner while no field has the focus. */
  onKeyboardScan(listener: (serial: string) => void): () => void;
  mapsUrl(address: string): string;
}

export interface Updates {
  /** Looks for a newer build from now on, and calls back once one has been fetched. */
  watch(onReady: () => void): void;
  check(): void;
  /** Starts the app again in the newest build. Null where the app cannot update itself. */
  install: (() => Promise<void>) | null;
}

/** What a finger draws on. Points count from its top left corner. */
export interface PenProps {
  onPoint(point: Point): void;
  onLift(): void;
  children: ReactElement;
}

/** A drawing, both as it stands on the screen and as an SVG path. */
interface Drawing {
  view: RefObject<View | null>;
  path: string;
  width: number;
  height: number;
  paper: string;
  ink: string;
  thickness: number;
}

/** Resolves with the address of a PNG. */
export type PictureOf = (drawing: Drawing) => Promise<string>;
