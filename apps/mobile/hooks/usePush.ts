import { sayNotice } from '@ovens/domain';
import { useEffect, useMemo } from 'react';
import { LivePushGateway, type PushGateway } from '@/service/push';
import { accountService } from '@/service/resources';
import { usePreferences } from '@/store/preferences';
import { useQueue } from '@/store/queue';
import { toast } from '@/store/toast';
import { useEngine, useProfile } from './useRecords';
import { useWords } from './useWords';

export function useNotificationsOn(): [on: boolean, set: (on: boolean) => void] {
  const { id } = useProfile();
  const muted = usePreferences((preferences) => preferences.muted);
  const others = muted.filter((userId) => userId !== id);
  return [others.length === muted.length, (on) => usePreferences.setState({ muted: on ? others : [...others, id] })];
}

/** Keeps the server's `pushToken` in step with the toggle, and shows what arrives. */
export function usePush(given?: PushGateway): void {
  const engine = useEngine();
  const gateway = useMemo(() => given ?? new LivePushGateway(engine), [given, engine]);
  const online = useQueue((queue) => queue.online);
  const { language } = useWords();
  const [on] = useNotificationsOn();

  useEffect(() => {
    const tell = async () => {
      const pushToken = on ? await gateway.register() : null;
      if (pushToken !== engine.status.profile.pushToken) await accountService.update({ pushToken });
    };
    // If this fails it is tried again at the next connection or start; the inbox works without it.
    if (online) tell().catch(() => undefined);
  }, [engine, gateway, on, online]);

  useEffect(
    () => (on ? gateway.onReceive((news) => toast(sayNotice(news, language))) : undefined),
    [gateway, language, on]
  );
}
