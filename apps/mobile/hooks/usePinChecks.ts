import { useEffect } from 'react';
import { checkPins } from '@/store/others';
import { useQueue } from '@/store/queue';

const EVERY_MS = 60_000;

/** Ends the PIN of someone who has been deactivated or reset, while there is still signal to hear of it. */
export function usePinChecks(): void {
  const online = useQueue((queue) => queue.online);
  useEffect(() => {
    const check = () => void checkPins().catch(console.warn);
    check();
    const timer = setInterval(check, EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
