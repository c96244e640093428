import { warrantyInForce, type Unit } from '@ovens/domain';
import type { Letter } from '../../shared/mail/mailer';
import type { Printing } from '../layouts/printing';
import { CERTIFICATE } from '../words/certificate';
import { COPY_LETTER } from '../words/copy-letter';

export interface Certified {
  unit: Unit;
  pdf: Buffer;
}

export function copyLetter(ovens: Certified[], printing: Printing): Omit<Letter, 'from' | 'to'> {
  const words = printing.words(COPY_LETTER);
  const { companyName, servicePhone } = printing.settings;
  const lineOf = ({ unit }: Certified) => {
    const endsOn = warrantyInForce(unit);
    return [unit.serial, unit.model, endsOn && words.warranty(printing.date(endsOn))].filter(Boolean).join(' · ');
  };
  const paragraphs = [
    words.opening(ovens.length),
    ovens.map(lineOf).join('\n'),
    servicePhone && words.service(servicePhone),
    companyName
  ];
  return {
    subject: words.subject(ovens.length, ovens.map(({ unit }) => unit.serial).join(', ')),
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: ovens.map(({ unit, pdf }) => ({
      filename: `${printing.words(CERTIFICATE).title} ${unit.serial.replace(/[^\p{L}\p{N}._-]+/gu, '-')}.pdf`,
      content: pdf
    }))
  };
}
