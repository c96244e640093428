import { needsAttention } from '@ovens/domain';
import { useEffect, useMemo, useState } from 'react';
import { useProfile, useRecords, useUnits } from '@/hooks/useRecords';

const MINUTE_MS = 60_000;

/** A tablet is left on the dashboard for days, and a deadline nears although no record changes. */
function useMinute() {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useAttention() {
  const profile = useProfile();
  const units = useUnits();
  const instruments = useRecords((view) => view.list('instrument'));
  const settings = useRecords((view) => view.list('settings')[0]);
  const now = useMinute();
  return useMemo(
    () => (settings ? needsAttention({ units, instruments }, profile, now, settings) : []),
    [instruments, now, profile, settings, units]
  );
}
