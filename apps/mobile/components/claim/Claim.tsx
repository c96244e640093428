import {
  canWork,
  CLAIM_STEPS,
  claimDeadlines,
  claimLetterGaps,
  lastStepOf,
  type ClaimStep,
  type DamageCase,
  type Unit
} from '@ovens/domain';
import { Text } from 'react-native-paper';
import { Button, Callout, Card, dotted, Fact, Fill, Icon, Muted, Pair, Row, Tag, useSheet } from '@/components/common';
import type { IconName } from '@/constants/states';
import { CorrectFreight } from '@/components/load/CorrectFreight';
import { useAppTheme, type Tone } from '@/constants/theme';
import { useEngine, useProfile, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { documentService } from '@/service/resources';
import { ClaimSheet, OutcomeSheet } from './ClaimSheets';
import { ClaimSupport } from './ClaimSupport';
import { sayMoney } from './money';

const STEP_LOOK: Record<ClaimStep, { tone: Tone; icon: IconName }> = {
  carrierToldOn: { tone: 'info', icon: 'phone-outline' },
  filedOn: { tone: 'info', icon: 'email-fast-outline' },
  acknowledgedOn: { tone: 'info', icon: 'email-check-outline' },
  deniedOn: { tone: 'bad', icon: 'close-octagon' },
  droppedOn: { tone: 'neutral', icon: 'minus-circle-outline' },
  paidOn: { tone: 'good', icon: 'check-circle' }
};

export function ClaimTag({ damage }: { damage: DamageCase }) {
  const { t, term } = useWords();
  const step = lastStepOf(damage);
  if (step) return <Tag {...STEP_LOOK[step]}>{term('claimStep', step)}</Tag>;
  return (
    <Tag tone="neutral" icon="clock-outline">
      {t('claim.notBegun')}
    </Tag>
  );
}

function Line({ icon, tone, label, day }: { icon: IconName; tone: Tone; label: string; day: string }) {
  const { tones } = useAppTheme();
  return (
    <Row>
      <Icon name={icon} size={20} color={tones[tone].strong} />
      <Fill>
        <Pair label={<Text variant="bodyLarge">{label}</Text>}>
          <Text variant="titleMedium">{day}</Text>
        </Pair>
      </Fill>
    </Row>
  );
}

/** The steps that were taken, and then those that are due. Only the first call to the carrier is ever a dealer's to make. */
function Progress({ damage, isFactory }: { damage: DamageCase; isFactory: boolean }) {
  const { t, term, day } = useWords();
  const today = useToday();
  const settings = useRecords((view) => view.list('settings')[0]);
  const deadlines = settings ? claimDeadlines(damage, settings).filter(({ duty }) => isFactory || duty === 'tell') : [];
  return (
    <>
      {CLAIM_STEPS.map((step) => {
        const takenOn = damage[step];
        return takenOn && <Line key={step} {...STEP_LOOK[step]} label={term('claimStep', step)} day={day(takenOn)} />;
      })}
      {deadlines.map(({ duty, dueOn }) => (
        <Line
          key={duty}
          icon={dueOn < today ? 'clock-alert-outline' : 'clock-outline'}
          tone={dueOn < today ? 'bad' : 'neutral'}
          label={t(`claim.due.${duty}`)}
          day={dueOn < today ? t('claim.passed', { day: day(dueOn) }) : day(dueOn)}
        />
      ))}
    </>
  );
}

function Letter({ unit, damage }: { unit: Unit; damage: DamageCase }) {
  const { t } = useWords();
  const engine = useEngine();
  const settings = useRecords((view) => view.list('settings')[0]);
  if (claimLetterGaps(damage).length) return <Muted>{t('claim.needsAmount')}</Muted>;
  // The server prints the letter, so it must first have an invoice that was added a moment ago.
  const open = () => engine.send().then(() => documentService.claim(unit, damage.id));
  return (
    <>
      {settings && !(settings.companyName && settings.companyAddress) && (
        <Callout tone="warn" title={t('claim.needsAddress')} />
      )}
      <Button icon="file-pdf-box" label={t('claim.letter')} onPress={open} />
    </>
  );
}

/** A case's claim, for those who open the Shipping task. A dealer's phone is never sent its sums. */
export function Claim({ unit, damage }: { unit: Unit; damage: DamageCase }) {
  const words = useWords();
  const { t, term } = words;
  const isFactory = canWork(useProfile(), 'shipping');
  const sheet = useSheet<'claim' | 'outcome'>();
  return (
    <Card role="group" aria-label={t('claim.title')}>
      <Row wrap>
        <Text variant="titleMedium">{t('claim.title')}</Text>
        <ClaimTag damage={damage} />
      </Row>
      <Muted>{dotted(damage.carrier, damage.trackingNo)}</Muted>
      <Progress damage={damage} isFactory={isFactory} />
      <Fact label={term('field', 'claimReference')}>{damage.claimReference}</Fact>
      <Fact label={t('claim.claimed')}>{sayMoney(words, damage.amount, damage.currency)}</Fact>
      <Fact label={term('field', 'amountBasis')}>{damage.amountBasis}</Fact>
      <Fact label={term('field', 'recovered')}>{sayMoney(words, damage.recovered, damage.currency)}</Fact>
      <Row wrap>
        <Button grow label={t('damage.recordClaim')} onPress={() => sheet.show('claim')} />
        {isFactory && <Button grow label={t('claim.outcome')} onPress={() => sheet.show('outcome')} />}
      </Row>
      <CorrectFreight
        unitId={unit.id}
        attempt={damage.attempt}
        carrier={damage.carrier}
        trackingNo={damage.trackingNo}
      />
      {isFactory && <ClaimSupport unit={unit} damage={damage} />}
      {isFactory && <Letter unit={unit} damage={damage} />}
      {sheet.shown === 'claim' && <ClaimSheet unit={unit} damage={damage} onClose={sheet.close} />}
      {sheet.shown === 'outcome' && <OutcomeSheet unit={unit} damage={damage} onClose={sheet.close} />}
    </Card>
  );
}
