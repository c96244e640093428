import { scopeKeyOf, type ErrorBody, type Profile, type Session } from '@ovens/domain';
import { namespaceOf } from '@ovens/sync';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { openLink, type Link } from '@/service/link';
import { clearDevice, handOver, markForClearing, resumeOthers, revoke, takeBack } from './others';
import { pins } from './pins';
import { setOnline, unsentIn, useQueue } from './queue';
import { endReasonOf, wasShutOut, type EndReason } from './session-end';
import { storedSession, type StoredSession } from './stored-session';
import { useToast } from './toast';
import { setUpdateNeeded } from './update';

/** What the server is asked for directly, such as history and reports. */
export const remoteData = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });

/** Nothing that one user was shown stays for the next. */
function forgetScreens(): void {
  remoteData.clear();
  useToast.setState({ message: null });
}

/** What the sign-in screen tells a person whose session the server ended. */
export interface EndedSession {
  name: string;
  because: EndReason;
  unsent: number;
}

interface SessionState {
  signedIn: boolean;
  /** These two outlive a sign-out, for the screens that are still on their way out. */
  link: Link | null;
  profile: Profile | null;
  ended: EndedSession | null;
  /** Opens the stored session, if there is one, without waiting for the network. */
  resume(): Promise<void>;
  /** Signs a person in. Whoever was signed in keeps their records on the device, and their queue keeps sending. */
  begin(server: string, session: Session): Promise<void>;
  signOut(): Promise<void>;
}

export const useSession = create<SessionState>((set, get) => {
  let unfollow: (() => void) | undefined;

  async function open(stored: StoredSession): Promise<Link> {
    const { server, token, profile } = stored;
    await takeBack(namespaceOf(stored), token);
    return openLink({ server, token }, profile, setOnline);
  }

  function present(link: Link, stored: StoredSession): void {
    let wasOutdated = false;
    const follow = () => {
      const { profile, signedOut, ...queue } = link.engine.status;
      useQueue.setState(queue);
      if (queue.outdated !== wasOutdated) setUpdateNeeded((wasOutdated = queue.outdated));
      if (signedOut) return void leave(link, signedOut).catch(console.warn);
      if (profile === get().profile) return;
      if (scopeKeyOf(profile) !== scopeKeyOf(get().profile ?? profile)) void remoteData.resetQueries();
      set({ profile });
      void storedSession.replace(stored.token, { ...stored, profile });
    };
    forgetScreens();
    setUpdateNeeded(false);
    set({ signedIn: true, link, profile: link.engine.status.profile, ended: null });
    unfollow = link.engine.subscribe(follow);
    follow();
    link.listen();
    void link.sync().then(link.engine.tidy).catch(console.warn);
  }

  /** @param refusal the server's 401, if it was not the person's own choice. */
  async function leave(link: Link, refusal: ErrorBody | null): Promise<void> {
    unfollow?.();
    const { status } = link.engine;
    const ended = refusal && { name: status.profile.name, because: endReasonOf(refusal), unsent: unsentIn(status) };
    const clearing = !refusal || wasShutOut(refusal);
    try {
      await pins.forget(link.folder);
      await handOver(link, refusal ? null : 'bad news');
      if (clearing) await markForClearing();
    } finally {
      // Storage that is too full to note who left must not keep them signed in.
      await storedSession.replace(link.credentials.token, null);
      set({ signedIn: false, ended });
      forgetScreens();
    }
    if (clearing) await clearDevice();
  }

  return {
    signedIn: false,
    link: null,
    profile: null,
    ended: null,
    async resume() {
      // Android can draw the app afresh without restarting it. A second engine would send the same queue again.
      if (get().signedIn) return;
      const stored = await storedSession.read();
      const link = stored && (await open(stored));
      await resumeOthers();
      if (link) present(link, stored);
    },
    async begin(server, session) {
      const stored = { ...session, server };
      const previous = get().signedIn ? get().link : null;
      const returning = previous?.folder === namespaceOf(stored);
      if (returning) {
        previous.close();
        revoke(previous.credentials);
      }
      const link = await open(stored);
      if (previous && !returning) await handOver(previous, 'queue');
      unfollow?.();
      await storedSession.write(stored);
      present(link, stored);
    },
    async signOut() {
      const { link, signedIn } = get();
      if (link && signedIn) await leave(link, null);
    }
  };
});
