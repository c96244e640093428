import { Entry, Section } from '@/components/common';
import { useWords } from '@/hooks/useWords';
import { useOthers } from '@/store/others';

/** How many edits of whose are waiting on this device. What they are about is not for the present person to see. */
export function OthersWaiting() {
  const { t } = useWords();
  const waiting = Object.entries(useOthers()).filter(([, { unsent }]) => unsent > 0);
  if (!waiting.length) return null;
  return (
    <Section title={t('others.title')}>
      {waiting.map(([namespace, { name, unsent, sending }]) => (
        <Entry
          key={namespace}
          icon="account-clock-outline"
          title={t('others.waiting', { name: name ?? t('others.someone'), count: unsent })}
          detail={t(sending ? 'others.sending' : 'others.needsSignIn')}
        />
      ))}
    </Section>
  );
}
