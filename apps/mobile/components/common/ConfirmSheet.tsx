import { Text } from 'react-native-paper';
import type { Tone } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';
import { Button } from './Button';
import { Sheet, useSheet, type SheetProps } from './Sheet';

interface ConfirmProps extends SheetProps {
  /** What will happen, and that it is final. `children` go under it, for a summary of what is being confirmed. */
  body: string;
  action: string;
  /** Red unless the step is good news, such as a Pass. */
  tone?: Tone;
  /** A second line on the button, such as who is about to give a verdict. */
  caption?: string;
  /** The sheet closes once this resolves. If it throws, the sheet stays open and shows why. */
  onConfirm(): unknown;
}

/** Asks before a step that cannot be undone. Cancel is at the bottom, where the button that opened it usually was. */
export function ConfirmSheet({
  title,
  body,
  action,
  tone = 'bad',
  caption,
  children,
  onConfirm,
  onClose
}: ConfirmProps) {
  const { t } = useWords();
  const confirm = async () => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="bodyLarge">{body}</Text>
      {children}
      <Button mode="filled" tone={tone} label={action} caption={caption} onPress={confirm} />
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

type DangerButtonProps = { label: string } & Pick<ConfirmProps, 'title' | 'body' | 'onConfirm'>;

/** A button that asks first. */
export function DangerButton({ label, title, body, onConfirm }: DangerButtonProps) {
  const sheet = useSheet();
  return (
    <>
      <Button tone="bad" label={label} onPress={() => sheet.show(true)} />
      {sheet.shown && (
        <ConfirmSheet title={title} body={body} action={label} onConfirm={onConfirm} onClose={sheet.close} />
      )}
    </>
  );
}
