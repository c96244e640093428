import type { Readable } from 'node:stream';
import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { canWork, type Profile } from '@ovens/domain';
import { Mutex } from 'async-mutex';
import { SessionsService } from '../access/sessions.service';
import type { SignedIn } from '../common/caller';
import type { SharedPatch } from '../shared/database/database';
import { Bus } from '../shared/events/bus';
import { topic, topicsOf } from '../shared/events/topics';
import { EventStream, HEARTBEAT, POKE } from './event-stream';

const HEARTBEAT_MS = 20_000;
/** A phone keeps a whole response in memory, so each stream is ended after about five minutes. */
const HEARTBEATS_A_STREAM = 15;

interface Listener {
  sessionId: string;
  userId: string;
  /** It sent the protocol number. Any other listener is poked in place of a patch. */
  readsPatches: boolean;
  topics: string[];
  stream: EventStream;
}

/** A poke carries nothing: it tells a phone that a pull would bring something. A patch carries one write to a task. */
@Injectable()
export class EventsService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly listeners = new Set<Listener>();
  private readonly unsent: SharedPatch[] = [];
  /** Without it, a patch could overtake the one before it while that one's readers are being looked up. */
  private readonly sendingPatches = new Mutex();
  private stopping = false;

  constructor(
    private readonly bus: Bus,
    private readonly sessions: SessionsService
  ) {}

  onModuleInit(): void {
    this.bus.listen((topics, patches) => {
      this.poke(topics && new Set(topics));
      this.unsent.push(...patches);
      if (patches.length) void this.sendingPatches.runExclusive(() => this.sendPatches(this.unsent.splice(0)));
    });
  }

  beforeApplicationShutdown(): void {
    this.stopping = true;
    for (const { stream } of this.listeners) stream.end();
  }

  open({ sessionId, profile }: SignedIn, readsPatches: boolean): Readable {
    const stream = new EventStream();
    const listener: Listener = { sessionId, userId: profile.id, readsPatches, topics: topicsOf(profile), stream };
    let beats = 0;
    // Checking on each beat also ends a stream whose session was ended while Redis was away.
    const timer = setInterval(
      () => (++beats < HEARTBEATS_A_STREAM ? void this.sendIfSignedIn(listener, HEARTBEAT) : stream.end()),
      HEARTBEAT_MS
    ).unref();
    stream.once('close', () => {
      clearInterval(timer);
      this.listeners.delete(listener);
    });
    this.listeners.add(listener);
    if (this.stopping) stream.end();
    else void this.sendIfSignedIn(listener, HEARTBEAT);
    return stream;
  }

  private poke(topics: Set<string> | null): void {
    if (topics?.size === 0) return;
    for (const listener of this.listeners) {
      if (!topics || topics.has(topic.account(listener.userId))) void this.sendIfSignedIn(listener, POKE);
      else if (listener.topics.some((name) => topics.has(name))) listener.stream.send(POKE);
    }
  }

  /** Readers are looked up as each patch is sent. Word of a changed role may still be on its way from another server. */
  private async sendPatches(patches: SharedPatch[]): Promise<void> {
    const topics = new Set(patches.map(({ stage }) => topic.stage(stage)));
    const concerned = [...this.listeners].filter((listener) => listener.topics.some((name) => topics.has(name)));
    for (const { readsPatches, stream } of concerned) if (!readsPatches) stream.send(POKE);
    const readers = concerned.filter(({ readsPatches }) => readsPatches);
    if (!readers.length) return;

    const events = patches.map(({ stage, patch }) => ({ stage, text: `data: ${JSON.stringify(patch)}\n\n` }));
    for (const [{ stream }, profile] of await this.stillSignedIn(readers)) {
      const due = events.filter(({ stage }) => canWork(profile, stage));
      if (due.length) stream.send(due.map(({ text }) => text).join(''));
    }
  }

  /** From here on, the listener follows its account's present scope. */
  private async sendIfSignedIn(listener: Listener, message: string): Promise<void> {
    for (const [, profile] of await this.stillSignedIn([listener])) {
      listener.topics = topicsOf(profile);
      listener.stream.send(message);
    }
  }

  /** Ends the stream of each listener whose session has ended, or cannot be read. Its phone then connects again. */
  private async stillSignedIn(listeners: Listener[]): Promise<[Listener, Profile][]> {
    const profiles = await this.sessions.profilesOf(listeners.map(({ sessionId }) => sessionId)).catch(() => undefined);
    return listeners.flatMap((listener): [Listener, Profile][] => {
      const profile = profiles?.get(listener.sessionId);
      if (!profile) listener.stream.end();
      return profile ? [[listener, profile]] : [];
    });
  }
}
