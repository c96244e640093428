import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '@/components/common';
import { SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { Header, type HeaderProps } from './Header';
import { useIsInFront } from './panes';

export interface FrameProps extends HeaderProps {
  /** Keeps the content to one readable column, for a form or a page of prose. */
  narrow?: boolean;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** The screen's main actions, at the thumb. Wrap them in `Footer`. */
  footer?: ReactNode;
  children?: ReactNode;
}

const NarrowContext = createContext(false);

/** What every screen has around its content. */
export function Frame({ narrow = false, pinned, footer, children, ...header }: FrameProps) {
  const { colors } = useAppTheme();
  const { left, right } = useSafeAreaInsets();
  const inFront = useIsInFront();
  return (
    <View
      aria-hidden={!inFront}
      // Otherwise each change of `aria-hidden` would move the screen's native views to another parent.
      collapsable={false}
      style={[styles.frame, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} />
      {pinned && (
        <Stack gap="s" style={[narrow ? page.narrow : page.full, styles.pinned]}>
          {pinned}
        </Stack>
      )}
      {children}
      <NarrowContext value={narrow}>{footer}</NarrowContext>
    </View>
  );
}

/** Its buttons span a form's column. On a wide page they keep to the right. */
export function Footer({ children, inTab }: { children: ReactNode; inTab?: boolean }) {
  const { card, colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { hasRail, wide, largeText } = useWindowSize();
  const spans = useContext(NarrowContext) || !wide;
  const ground = { backgroundColor: card, borderColor: colors.outlineVariant, paddingBottom: bottom };
  // The tab bar keeps a tab's footer clear of the home bar. With the rail there is no tab bar to do that.
  return (
    <View style={inTab && !hasRail ? null : [styles.footer, ground]}>
      <View style={spans ? page.narrow : page.full}>
        <Row
          wrap
          style={[styles.buttons, !spans && [styles.atRight, { maxWidth: largeText ? WIDTH.form : WIDTH.buttons }]]}
        >
          {children}
        </Row>
      </View>
    </View>
  );
}

const centred = { alignSelf: 'center', marginHorizontal: 'auto', width: '100%', paddingHorizontal: SPACE.m } as const;

/** The two widths of a screen's content. */
export const page = StyleSheet.create({
  full: { ...centred, maxWidth: WIDTH.page },
  narrow: { ...centred, maxWidth: WIDTH.form }
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pinned: { paddingVertical: SPACE.xs },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  atRight: { alignSelf: 'flex-end', width: '100%' },
  buttons: { paddingVertical: SPACE.s, alignItems: 'stretch' }
});
