import { NoReply } from '../../src';

/** A network that drops, delays and duplicates requests, drops replies, and answers in the server's place. */
export class BadNetwork {
  calm = false;
  private delayed = [];

  constructor(
    private random,
    private deliver
  ) {}

  async send(request, token, user) {
    const roll = this.calm ? 100 : this.random.below(100);
    if (roll < 4) throw new NoReply('offline');
    if (roll < 6) return { status: 200, body: '<html>Hotel</html>' };
    if (roll < 8) return { status: 502, body: 'Bad gateway' };
    if (roll < 16) this.delayed.push([request, token, user]);
    if (roll < 12) throw new NoReply('timeout');
    const reply = await this.deliver(request, token, user);
    if (roll >= 16 && roll < 24) throw new NoReply('timeout');
    return reply;
  }

  /** Hands the server a request that has been under way for a while. Nobody hears the reply. */
  async deliverLate() {
    const [late] = this.delayed.splice(this.random.below(this.delayed.length || 1), 1);
    if (late) await this.deliver(...late);
    return this.delayed.length;
  }
}
