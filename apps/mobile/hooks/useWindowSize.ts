import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BAR_FONT_SCALE, WIDTH } from '@/constants/theme';

/** The width of the pane that a screen is drawn in, when it shares the window with another. */
export const PaneWidthContext = createContext<number | null>(null);

export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const hasRail = width >= WIDTH.railFrom;
  const contentWidth = useContext(PaneWidthContext) ?? width - (hasRail ? WIDTH.rail : 0);
  return {
    height,
    /** The navigation rail stands in place of the tab bar. */
    hasRail,
    /** A list and one of its records fit side by side. */
    fitsTwoPanes: width >= WIDTH.twoPanesFrom,
    /** The width that this screen has, without the rail or a pane beside it. */
    contentWidth,
    largeText: fontScale > BAR_FONT_SCALE,
    /** This screen has room for columns. Large text needs more room for the same words. */
    wide: contentWidth >= WIDTH.columnsFrom * Math.max(1, fontScale),
    /** Each of two columns has room for a checklist's dense rows. */
    wideHalves: contentWidth >= WIDTH.denseHalvesFrom * Math.max(1, fontScale)
  };
}
