import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Stage, State } from '@ovens/domain';
import type { Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Every state has an icon and a word as well as a colour. */
export const STATE_LOOK: Record<State, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  in_progress: { tone: 'info', icon: 'progress-wrench' },
  approved: { tone: 'good', icon: 'check-circle' },
  rejected: { tone: 'bad', icon: 'close-octagon' },
  confirmed: { tone: 'good', icon: 'check-circle' },
  dispatched: { tone: 'info', icon: 'truck-fast-outline' },
  awaiting_inspection: { tone: 'warn', icon: 'clipboard-search-outline' },
  inspected: { tone: 'neutral', icon: 'clipboard-check-outline' },
  refused: { tone: 'bad', icon: 'cancel' },
  awaiting_handover: { tone: 'warn', icon: 'draw-pen' },
  incoming: { tone: 'neutral', icon: 'truck-fast-outline' },
  stopped: { tone: 'bad', icon: 'close-octagon' },
  not_reached: { tone: 'neutral', icon: 'circle-outline' }
};

export const STAGE_ICON: Record<Stage, IconName> = {
  production: 'gauge',
  crating: 'package-variant-closed',
  accounting: 'cash-check',
  shipping: 'truck-outline',
  installation: 'pipe-wrench',
  commissioning: 'fire'
};
