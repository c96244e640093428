import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, WIDTH, useAppTheme } from '@/constants/theme';
import { shownMessage, useToast } from '@/store/toast';

const LEAST_MS = 3_000;
const MS_A_LETTER = 50;
const ABOVE_FOOTER = 96;

/**
 * A short message that lets taps through, so that it never blocks a button.
 * An open sheet covers the app's toast, so each sheet draws one of its own, at the top. Lower down it would hide the
 * button that the person is about to press.
 */
export function Toast({ overSheet = false }: { overSheet?: boolean }) {
  const message = useToast(shownMessage);
  const shownAt = useToast((toast) => toast.shownAt);
  const [mountedAt] = useState(Date.now);
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const edge = overSheet ? { top: insets.top + SPACE.s } : { bottom: insets.bottom + ABOVE_FOOTER };

  useEffect(() => {
    if (!message || overSheet) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => useToast.setState({ message: null }), LEAST_MS + message.length * MS_A_LETTER);
    return () => clearTimeout(timer);
  }, [message, shownAt, overSheet]);

  return (
    <View role="status" style={[styles.place, edge]}>
      {message && shownAt >= mountedAt && (
        <Text
          variant="bodyLarge"
          style={[styles.toast, { backgroundColor: colors.inverseSurface, color: colors.inverseOnSurface }]}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center', pointerEvents: 'none' },
  toast: { maxWidth: WIDTH.form, width: '100%', borderRadius: SPACE.s, padding: SPACE.m, overflow: 'hidden' }
});
