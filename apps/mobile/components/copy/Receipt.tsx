import { statedOpenItems, warrantyInForce, type FactorySettings, type Handover, type Unit } from '@ovens/domain';
import type { Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { dotted } from '@/components/common';
import { Photo } from '@/components/photos/Photo';
import { SIGNATURE, SPACE } from '@/constants/theme';
import { useWords } from '@/hooks/useWords';

/** Enough of the digest for anyone to match the receipt with its certificate. */
const DIGEST_SHOWN = 16;

export interface SignedOven {
  unit: Unit;
  handover: Handover;
}

function OvenPart({ unit, handover: { statement, digest } }: SignedOven) {
  const { t, term, day, language } = useWords();
  const openItems = statedOpenItems(statement, unit.openItems, language);
  const stages = statement.checklists.map(({ stage }) => term('stage', stage));
  const inForce = warrantyInForce(unit);
  const warrantyEndsOn = statement.warrantyEndsOn ?? inForce;
  return (
    <View style={styles.part}>
      <Text style={styles.serial}>{statement.serial}</Text>
      <Text style={styles.body}>{dotted(statement.model, ...stages)}</Text>
      {warrantyEndsOn && <Text style={styles.strong}>{t('receipt.warranty', { day: day(warrantyEndsOn) })}</Text>}
      {inForce && inForce !== warrantyEndsOn && (
        <Text style={styles.strong}>{t('receipt.corrected', { day: day(inForce) })}</Text>
      )}
      {statement.trained && <Text style={styles.body}>{`${t('handover.trained')}: ${statement.trained}`}</Text>}
      <Text style={openItems.length ? styles.strong : styles.body}>
        {`${t('openItems.title')}: ${openItems.length ? '' : t('openItems.none')}`}
      </Text>
      {openItems.map(({ text }, index) => (
        <Text key={index} style={styles.body}>{`• ${text}`}</Text>
      ))}
      <Text style={styles.small}>{t('receipt.record', { digest: digest.slice(0, DIGEST_SHOWN) })}</Text>
    </View>
  );
}

interface ReceiptProps {
  /** Those that one signature covers. */
  ovens: readonly [SignedOven, ...SignedOven[]];
  settings: FactorySettings | undefined;
  ref: Ref<View>;
}

/** What the customer signed, on white paper in either theme. It is drawn from the phone's own records. */
export function Receipt({ ovens, settings, ref }: ReceiptProps) {
  const { t, time } = useWords();
  const { statement, customerName, customerRole, signatureId, signedAt, onPaper, by } = ovens[0].handover;
  return (
    <View ref={ref} collapsable={false} style={styles.paper}>
      <View style={styles.lines}>
        {Boolean(settings?.companyName) && <Text style={styles.strong}>{settings?.companyName}</Text>}
        <Text style={styles.title}>{t('receipt.title')}</Text>
        <Text style={styles.strong}>{statement.customer}</Text>
        <Text style={styles.body}>{statement.site}</Text>
      </View>
      {ovens.map((oven) => (
        <OvenPart key={oven.unit.id} {...oven} />
      ))}
      <View style={styles.part}>
        <Text style={styles.body}>{statement.declaration}</Text>
        <Photo
          id={signatureId}
          style={onPaper ? styles.paperForm : styles.signature}
          instead={<Text style={styles.small}>{t('receipt.noSignature')}</Text>}
        />
        <Text style={styles.strong}>{dotted(customerName, customerRole)}</Text>
        <Text style={styles.body}>{time(signedAt)}</Text>
        <Text style={styles.body}>{t('receipt.technician', { name: by.name })}</Text>
      </View>
      <View style={styles.part}>
        {Boolean(settings?.servicePhone) && (
          <Text style={styles.strong}>{t('receipt.service', { phone: settings?.servicePhone })}</Text>
        )}
        <Text style={styles.small}>{t('receipt.note')}</Text>
      </View>
    </View>
  );
}

const body = { color: SIGNATURE.ink, fontSize: 15, lineHeight: 21 };

const styles = StyleSheet.create({
  paper: {
    backgroundColor: SIGNATURE.paper,
    padding: SPACE.xl,
    gap: SPACE.m,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center'
  },
  lines: { gap: 2 },
  part: { gap: 2, paddingTop: SPACE.m, borderTopWidth: 1, borderColor: SIGNATURE.rule },
  body,
  strong: { ...body, fontWeight: '700' },
  title: { ...body, fontSize: 24, lineHeight: 32, fontWeight: '700', marginBottom: SPACE.xs },
  // A browser with no signal measures the picture's text without our own typeface, and its letters then overlap.
  serial: { ...body, fontWeight: '700', fontSize: 18, lineHeight: 26 },
  small: { color: SIGNATURE.rule, fontSize: 13, lineHeight: 19 },
  signature: { width: 220, maxWidth: '100%', height: 110 },
  paperForm: { width: '100%', height: 320 }
});
