import { scopeKeyOf, type Profile, type Session } from '@ovens/domain';
import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { secrets } from '@/platform/secrets';
import { authService } from '@/service/auth';
import { openLink, type Link } from '@/service/link';
import { useQueue } from './queue';
import { useToast } from './toast';

const KEY = 'session';
type Stored = Session & { server: string };

/** What the server is asked for directly, such as history and reports. */
export const remoteData = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });

/** Nothing that one user was shown stays for the next. */
function forgetScreens(): void {
  remoteData.clear();
  useToast.setState({ message: null });
}

interface SessionState {
  signedIn: boolean;
  /** These two outlive a sign-out, for the screens that are still on their way out. */
  link: Link | null;
  profile: Profile | null;
  /** Opens the stored session, if there is one, without waiting for the network. */
  resume(): Promise<void>;
  begin(server: string, session: Session): Promise<void>;
  signOut(): Promise<void>;
  /** Forgets the token. The user's cache and queue stay for their next sign-in. */
  expire(link: Link): Promise<void>;
}

export const useSession = create<SessionState>((set, get) => {
  const store = (stored: Stored | null) => secrets.set(KEY, stored && JSON.stringify(stored));

  async function enter(stored: Stored): Promise<void> {
    const { server, token } = stored;
    const link = await openLink({ server, token }, stored.profile, (online) => useQueue.setState({ online }));
    const follow = () => {
      const { profile, signedOut, ...queue } = link.engine.status;
      useQueue.setState(queue);
      if (signedOut) return void get().expire(link);
      if (profile === get().profile) return;
      if (scopeKeyOf(profile) !== scopeKeyOf(get().profile ?? profile)) void remoteData.resetQueries();
      set({ profile });
      void store({ ...stored, profile });
    };
    get().link?.close();
    forgetScreens();
    set({ signedIn: true, link, profile: link.engine.status.profile });
    link.engine.subscribe(follow);
    follow();
  }

  /** With no signal the server is not told, and the session there runs out by itself. */
  const revoke = (link: Link | null) => link && authService.logout(link.credentials).catch(() => undefined);

  return {
    signedIn: false,
    link: null,
    profile: null,
    async resume() {
      const stored = await secrets.get(KEY);
      if (stored) await enter(JSON.parse(stored) as Stored);
    },
    async begin(server, session) {
      const previous = get().signedIn ? get().link : null;
      await enter({ ...session, server });
      await store({ ...session, server });
      void revoke(previous);
    },
    async signOut() {
      const { link, expire } = get();
      if (link) await expire(link);
      void revoke(link);
    },
    async expire(link) {
      if (link !== get().link) return;
      link.close();
      await store(null);
      set({ signedIn: false });
      forgetScreens();
    }
  };
});
