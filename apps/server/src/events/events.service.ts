import { PassThrough, type Readable } from 'node:stream';
import { Injectable, type BeforeApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service';
import type { SignedIn } from '../common/caller';
import { Bus } from '../shared/events/bus';
import { topic, topicsOf } from '../shared/events/topics';

const POKE = 'event: poke\ndata: {}\n\n';
const HEARTBEAT = ': alive\n\n';
const HEARTBEAT_MS = 20_000;
/** A phone keeps a whole response in memory, so each stream is ended after about five minutes. */
const HEARTBEATS_A_STREAM = 15;

interface Listener {
  sessionId: string;
  userId: string;
  topics: string[];
  stream: PassThrough;
}

/** A poke carries nothing: it tells a phone that a pull would bring something. */
@Injectable()
export class EventsService implements OnModuleInit, BeforeApplicationShutdown {
  private readonly listeners = new Set<Listener>();
  private stopping = false;

  constructor(
    private readonly bus: Bus,
    private readonly sessions: SessionsService
  ) {}

  onModuleInit(): void {
    this.bus.listen((topics) => this.announce(topics && new Set(topics)));
  }

  beforeApplicationShutdown(): void {
    this.stopping = true;
    for (const { stream } of this.listeners) stream.end();
  }

  open({ sessionId, profile }: SignedIn): Readable {
    const stream = new PassThrough();
    const listener: Listener = { sessionId, userId: profile.id, topics: topicsOf(profile), stream };
    let beats = 0;
    // Checking on each beat also ends a stream whose session was ended while Redis was away.
    const timer = setInterval(
      () => (++beats < HEARTBEATS_A_STREAM ? void this.check(listener, HEARTBEAT) : stream.end()),
      HEARTBEAT_MS
    ).unref();
    stream.once('close', () => {
      clearInterval(timer);
      this.listeners.delete(listener);
    });
    this.listeners.add(listener);
    if (this.stopping) stream.end();
    else void this.check(listener, HEARTBEAT);
    return stream;
  }

  private announce(topics: Set<string> | null): void {
    for (const listener of this.listeners) {
      if (!topics || topics.has(topic.account(listener.userId))) void this.check(listener, POKE);
      else if (listener.topics.some((name) => topics.has(name))) this.send(listener, POKE);
    }
  }

  /** Ends the stream if its session has ended. Otherwise it follows the account's present scope. */
  private async check(listener: Listener, message: string): Promise<void> {
    const signedIn = await this.sessions.find(listener.sessionId).catch(() => undefined);
    if (!signedIn) return void listener.stream.end();
    listener.topics = topicsOf(signedIn.profile);
    this.send(listener, message);
  }

  /** A reader that has fallen behind already has a poke waiting. */
  private send({ stream }: Listener, message: string): void {
    if (stream.writable && !stream.writableNeedDrain) stream.write(message);
  }
}
