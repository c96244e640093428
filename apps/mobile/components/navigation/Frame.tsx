import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '@/components/common';
import { SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { useWindowSize } from '@/hooks/useWindowSize';
import { Header, type HeaderProps } from './Header';
import { useIsInFront } from './panes';

export interface FrameProps extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** The screen's main actions, at the thumb. Wrap them in `Footer`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** What every screen has around its content. */
export function Frame({ pinned, footer, children, ...header }: FrameProps) {
  const { colors } = useAppTheme();
  const { left, right } = useSafeAreaInsets();
  const inFront = useIsInFront();
  return (
    <View
      aria-hidden={!inFront}
      style={[styles.frame, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}
    >
      <Header {...header} />
      {pinned && (
        <Stack gap="s" style={[page.full, styles.pinned]}>
          {pinned}
        </Stack>
      )}
      {children}
      {footer}
    </View>
  );
}

export function Footer({ children, inTab }: { children: ReactNode; inTab?: boolean }) {
  const { card, colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { hasRail } = useWindowSize();
  const ground = { backgroundColor: card, borderColor: colors.outlineVariant, paddingBottom: bottom };
  // The tab bar keeps a tab's footer clear of the home bar. With the rail there is no tab bar to do that.
  return (
    <View style={inTab && !hasRail ? null : [styles.footer, ground]}>
      <Row wrap style={[page.narrow, styles.buttons]}>
        {children}
      </Row>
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
  buttons: { paddingVertical: SPACE.s, alignItems: 'stretch' }
});
