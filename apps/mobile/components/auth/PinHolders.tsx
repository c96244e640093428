import { useState } from 'react';
import { Button, Callout, dotted, Entry, Section, Sheet, useSheet } from '@/components/common';
import { Input, VERBATIM } from '@/components/form';
import { usePinChecks } from '@/hooks/usePinChecks';
import { useToastOnFailure } from '@/hooks/useToastOnFailure';
import { useWords } from '@/hooks/useWords';
import { tryPin } from '@/store/others';
import { usePinHolders } from '@/store/pins';
import { useSession } from '@/store/session';

interface Holder {
  namespace: string;
  name: string;
}

interface PinSheetProps extends Holder {
  onAccepted?(): void;
  onClose(): void;
}

function PinSheet({ namespace, name, onAccepted, onClose }: PinSheetProps) {
  const { t, term } = useWords();
  const toastOnFailure = useToastOnFailure();
  const [digits, setDigits] = useState('');
  const [triesLeft, setTriesLeft] = useState<number | null>(null);

  async function submit(): Promise<void> {
    if (!digits) return;
    setDigits('');
    const guess = await tryPin(namespace, digits);
    if (!guess.right) return setTriesLeft(guess.triesLeft);
    onClose();
    onAccepted?.();
    await useSession.getState().begin(guess.session.server, guess.session);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {triesLeft === 0 ? (
        <Callout tone="bad" title={t('pin.ended')} body={t('pin.endedBody')} />
      ) : (
        <>
          <Input
            {...VERBATIM}
            autoFocus
            secureTextEntry
            inputMode="numeric"
            autoComplete="off"
            submitBehavior="submit"
            blurOnSubmit={false}
            label={term('field', 'pin')}
            value={digits}
            error={triesLeft === null ? null : t('pin.wrong', { count: triesLeft })}
            onChangeText={setDigits}
            onSubmitEditing={() => void toastOnFailure(submit)}
          />
          <Button mode="filled" label={t('common.continue')} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}

/**
 * The people who can take the device with their PIN, with or without signal. It draws nothing if there are none.
 * @param onAccepted is called once the PIN is right, just before the user changes.
 */
export function PinHolders({ onAccepted }: Pick<PinSheetProps, 'onAccepted'>) {
  const { t, term } = useWords();
  const present = useSession(({ signedIn, link }) => (signedIn ? link?.folder : undefined));
  const holders = Object.entries(usePinHolders())
    .filter(([namespace]) => namespace !== present)
    .sort(([, a], [, b]) => a.name.localeCompare(b.name));
  const sheet = useSheet<Holder>();
  usePinChecks();
  const hasNamesake = (name: string) => holders.filter(([, other]) => other.name === name).length > 1;
  return (
    <>
      {holders.length > 0 && (
        <Section title={t('pin.people')}>
          {holders.map(([namespace, { name, email, role }]) => (
            <Entry
              key={namespace}
              icon="account-key-outline"
              title={name}
              detail={dotted(role && term('role', role), hasNamesake(name) && email)}
              onPress={() => sheet.show({ namespace, name })}
            />
          ))}
        </Section>
      )}
      {sheet.shown && <PinSheet {...sheet.shown} onAccepted={onAccepted} onClose={sheet.close} />}
    </>
  );
}
