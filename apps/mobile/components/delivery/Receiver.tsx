import type { Report } from '@ovens/sync';
import { useState, type ReactNode, type Ref } from 'react';
import { Button, Card, Section } from '@/components/common';
import { Input } from '@/components/form';
import { Place, useAnchors } from '@/components/navigation';
import { SignaturePad, type Pad } from '@/components/photos';
import { useWords } from '@/hooks/useWords';

export type Signer = Pick<Report, 'receiverName' | 'strokes'>;

interface ReceiverProps {
  signer: Signer;
  onChange(changes: Partial<Signer>): void;
  pad: Ref<Pad>;
  /** Goes between the name and the signature. */
  children?: ReactNode;
}

/** Who took the delivery, and their signature if they give one. */
export function Receiver({ signer: { receiverName, strokes }, onChange, pad, children }: ReceiverProps) {
  const { t, term } = useWords();
  const [signing, setSigning] = useState(strokes.length > 0);
  const anchors = useAnchors();
  const openPad = () => {
    setSigning(true);
    // The pad is the last thing on the page, so it would open below the edge of the screen.
    requestAnimationFrame(() => anchors.moveTo('signatureId'));
  };
  return (
    <Place id="receiverName">
      <Section title={t('inspection.receiver')}>
        <Card>
          <Input
            label={term('field', 'receiverName')}
            autoComplete="name"
            value={receiverName}
            onChangeText={(name) => onChange({ receiverName: name })}
          />
          {children}
          <Place id="signatureId">
            {signing ? (
              <SignaturePad ref={pad} strokes={strokes} onChange={(drawn) => onChange({ strokes: drawn })} />
            ) : (
              <Button icon="draw-pen" label={t('inspection.addSignature')} onPress={openPad} />
            )}
          </Place>
        </Card>
      </Section>
    </Place>
  );
}
