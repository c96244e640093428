import { refuse } from '@ovens/domain';
import type { RefObject } from 'react';
import { Card, Section } from '@/components/common';
import { Choices, Input, VERBATIM } from '@/components/form';
import { Place } from '@/components/navigation';
import { AddPhotos, discardPhotos, PhotoStrip, SignaturePad, type Pad } from '@/components/photos';
import { useWords } from '@/hooks/useWords';
import { photoHasInk } from '@/service/ink';
import type { KeptPhoto } from '@/service/photos';
import type { SigningForm } from './useSigning';
import { VoidNotice } from './VoidNotice';

/** Who signs, and their mark. */
export function SignatureCard({ form, pad }: { form: SigningForm; pad: RefObject<Pad | null> }) {
  const { t, term } = useWords();
  const { signing, set, shown, mark, sign } = form;
  const keepPaper = async (paper: KeptPhoto) => {
    if (await photoHasInk(paper)) return sign({ paper });
    await discardPhotos({ photos: [paper] });
    throw refuse('no_ink');
  };
  return (
    <Place id="customerName">
      <Section title={term('purpose', 'signature')}>
        <Card>
          {shown.map(({ task, whyVoid, voided, statement }) => (
            <VoidNotice
              key={task.id}
              about={shown.length > 1 && task.serial}
              reasons={whyVoid}
              signed={voided}
              now={statement}
            />
          ))}
          <Input
            label={term('field', 'customerName')}
            value={signing.customerName}
            onChangeText={(customerName) => void set({ customerName })}
          />
          <Input
            label={term('field', 'customerRole')}
            value={signing.customerRole}
            onChangeText={(customerRole) => void set({ customerRole })}
          />
          {form.asksEmail && (
            <Input
              {...VERBATIM}
              inputMode="email"
              label={term('field', 'customerEmail')}
              hint={t('signing.emailHint')}
              value={signing.customerEmail ?? ''}
              onChangeText={(customerEmail) => void set({ customerEmail })}
            />
          )}
          <Choices
            look="bare"
            label={t('handover.how')}
            options={(['screen', 'paper'] as const).map((value) => ({ value, label: t(`handover.${value}`) }))}
            value={signing.how}
            onChange={(how) => void set({ how })}
          />
          {signing.how === 'paper' ? (
            <>
              <PhotoStrip photos={mark?.paper ? [mark.paper] : []} />
              <AddPhotos single onPhoto={keepPaper} />
            </>
          ) : (
            <SignaturePad ref={pad} strokes={mark?.strokes ?? []} onChange={(strokes) => void sign({ strokes })} />
          )}
        </Card>
      </Section>
    </Place>
  );
}
