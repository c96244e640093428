import { expo } from './expo.mjs';

// The JS bundles alone: they show any import that only the web accepts.
expo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', '.expo/native']);
