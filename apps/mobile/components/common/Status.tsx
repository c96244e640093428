import type { State } from '@ovens/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { STATE_LOOK, type IconName } from '@/constants/states';
import { RADIUS, SPACE, useAppTheme, type Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Icon } from './Icon';
import { Fill, Row, Stack } from './Layout';

export function Tag({ tone, icon, children }: { tone: Tone; icon: IconName; children: string }) {
  const { soft, onSoft } = useAppTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: soft }]}>
      <Icon name={icon} size={16} color={onSoft} />
      <Text variant="labelLarge" style={[styles.shrink, { color: onSoft }]}>
        {children}
      </Text>
    </Row>
  );
}

export function StateTag({ state }: { state: State }) {
  const { term } = useWords();
  return <Tag {...STATE_LOOK[state]}>{term('state', state)}</Tag>;
}

const CALLOUT_ICON: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  good: 'check-circle',
  warn: 'alert-outline',
  bad: 'alert-octagon'
};

interface CalloutProps {
  tone: Tone;
  title: string;
  body?: string | null;
  icon?: IconName;
  children?: ReactNode;
}

/** Something that the person must not miss. */
export function Callout({ tone, title, body, icon, children }: CalloutProps) {
  const { soft, onSoft } = useAppTheme().tones[tone];
  return (
    <Stack gap="s" role={tone === 'bad' ? 'alert' : undefined} style={[styles.callout, { backgroundColor: soft }]}>
      <Row gap="m" style={styles.top}>
        <Icon name={icon ?? CALLOUT_ICON[tone]} color={onSoft} />
        <Fill>
          <Text variant="titleMedium" style={[styles.title, { color: onSoft }]}>
            {title}
          </Text>
          {body ? (
            <Text variant="bodyMedium" style={{ color: onSoft }}>
              {body}
            </Text>
          ) : null}
        </Fill>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs
  },
  shrink: { flexShrink: 1 },
  callout: { borderRadius: RADIUS, padding: SPACE.m },
  title: { fontWeight: '600' },
  top: { alignItems: 'flex-start' }
});
