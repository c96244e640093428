import {
  codeOn,
  hasTrackingNo,
  isAwaited,
  isMistyped,
  isStaff,
  loadsAmong,
  taskIdOf,
  unitsOnLabel,
  type Load,
  type Unit
} from '@ovens/domain';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Button, Callout, Columns, dotted, Muted, Section, Stack, useSheet } from '@/components/common';
import { Receiver } from '@/components/delivery/Receiver';
import { Footer, MissingScreen, Place, Screen } from '@/components/navigation';
import { KeptDraft, type Pad } from '@/components/photos';
import { ScanSheet } from '@/components/scan/ScanSheet';
import { WhichOven, type OvensOffered } from '@/components/scan/WhichOven';
import { useEngine, useProfile, useRecords, useUnits } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { shell } from '@/platform/shell';
import { documentService } from '@/service/resources';
import { toast } from '@/store/toast';
import { CrateCard } from './CrateCard';
import { SubmitLoad } from './SubmitLoad';
import { useReceiving, type Receiving } from './useReceiving';

/** Checks a crate off by its label, from the camera or a keyboard-style scanner. */
function LabelScanner({ load, receiving }: { load: Load; receiving: Receiving }) {
  const { t, term } = useWords();
  const sheet = useSheet();
  const [stranger, setStranger] = useState<string | null>(null);
  const [offered, setOffered] = useState<OvensOffered | null>(null);

  const checkOff = ({ id, serial }: Unit) => {
    const crate = receiving.crates.find(({ unit }) => unit.id === id);
    if (!crate) return;
    setStranger(null);
    const about = { serial };
    if (!crate.mark && !isAwaited(crate.unit)) return toast(t('load.hasReport', about));
    // A scan shows that the crate is here, and takes back nothing that was said against it.
    const isFaulty = crate.mark === 'damaged' || crate.mark === 'short';
    if (isFaulty) void receiving.updateReport(crate, (report) => ({ ...report, scannedSerial: serial }));
    else void receiving.mark(crate, 'received', { scannedSerial: serial });
    toast(t('load.checkedOff', about));
  };
  const take = (scanned: string) => {
    const units = receiving.crates.map(({ unit }) => unit);
    const named = unitsOnLabel(scanned, units);
    if (named.length > 1) return setOffered({ reason: t('scan.twins'), units: named });
    if (named[0]) return checkOff(named[0]);
    // A serial that is one digit away is not offered here, since it is most likely a crate on the wrong truck.
    const mistyped = units.filter(({ serial }) => isMistyped(scanned, serial));
    if (mistyped.length) return setOffered({ reason: t('scan.otherLayout'), units: mistyped });
    setStranger(hasTrackingNo(load, scanned) ? null : codeOn(scanned));
  };
  const latest = useRef(take);
  useEffect(() => void (latest.current = take));
  useFocusEffect(useCallback(() => shell.onKeyboardScan((serial) => latest.current(serial)), []));

  return (
    <>
      <Button icon="qrcode-scan" label={t('load.scan')} onPress={() => sheet.show(true)} />
      {stranger && (
        <Callout tone="bad" title={t('load.stranger', { serial: stranger })} body={t('load.strangerBody')} />
      )}
      {offered && <WhichOven {...offered} onChoose={checkOff} onClose={() => setOffered(null)} />}
      {sheet.shown && (
        <ScanSheet title={t('load.scan')} label={term('field', 'serial')} onScan={take} onClose={sheet.close} />
      )}
    </>
  );
}

function Dock({ load }: { load: Load }) {
  const { t } = useWords();
  const profile = useProfile();
  const receiving = useReceiving(load);
  const pad = useRef<Pad>(null);
  const { crates, receipt } = receiving;
  const open = crates.filter(({ unit, mark }) => mark || isAwaited(unit));
  const counts = open.flatMap(({ task }) => task.shipment?.pieces ?? []);
  const pieces = counts.length === open.length ? counts.reduce((sum, count) => sum + count, 0) : 0;
  const progress = t('load.progress', { done: open.filter(({ mark }) => mark).length, total: open.length });

  return (
    <Screen
      mono
      title={load.trackingNo}
      subtitle={dotted(load.carrier, isStaff(profile) && load.dealerId)}
      footer={
        open.length > 0 && (
          <Footer>
            {receiving.resumed && <KeptDraft photos={[]} onDiscard={receiving.startOver} />}
            <SubmitLoad trackingNo={load.trackingNo} receiving={receiving} pad={pad} />
          </Footer>
        )
      }
    >
      {isStaff(profile) && open.length > 0 && <Callout tone="info" title={t('inspection.filingFor')} />}
      <Columns>
        <Place id="crates">
          <Section
            title={dotted(
              t('load.ovens', { count: open.length || crates.length }),
              pieces > 0 && t('load.pieces', { count: pieces })
            )}
            aside={open.length > 0 && <Muted>{progress}</Muted>}
          >
            {open.length > 0 && (
              <>
                <Muted>{t('load.how')}</Muted>
                <LabelScanner load={load} receiving={receiving} />
              </>
            )}
            {crates.map((crate) => (
              <CrateCard key={crate.unit.id} crate={crate} receiving={receiving} />
            ))}
          </Section>
        </Place>
        <Stack>
          {open.length > 0 && (
            <Receiver key={receipt.groupId} signer={receipt} onChange={receiving.setReceipt} pad={pad} />
          )}
          {crates.some(({ task }) => task.inspections?.length) && (
            <Button
              icon="file-pdf-box"
              label={t('load.pdf')}
              onPress={() => documentService.load(load.id, load.trackingNo)}
            />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export function LoadScreen() {
  const { t } = useWords();
  const engine = useEngine();
  const { id } = useLocalSearchParams<{ id: string }>();
  const units = useUnits();
  const load = useMemo(() => loadsAmong(units).find((candidate) => candidate.id === id), [id, units]);
  const closed = useRecords(() =>
    (load?.units ?? []).map((unit) => unit.id).filter((unitId) => !engine.isOpened(unitId))
  );
  const hasTasks = useRecords((view) => load?.units.some((unit) => view.task(taskIdOf(unit.id, 'shipping'))) ?? false);
  useEffect(() => closed.forEach((unitId) => void engine.openUnit(unitId)), [closed, engine]);
  if (!load || !hasTasks) return <MissingScreen title={t('load.title')} searching={closed.length > 0} />;
  return <Dock key={load.id} load={load} />;
}
