import { NoReply } from '../../src';

/** A network that drops, delays and duplicates requests, drops replies, and answers in the server's place. */
export class BadNetwork {
  calm = false;
  private delayed = [];

  /** @param meanwhile lets other things happen while a reply is on its way. */
  constructor(
    private random,
    private deliver,
    private meanwhile
  ) {}

  async send(parcel) {
    const roll = this.calm ? 100 : this.random.below(100);
    if (roll < 3) throw new NoReply('offline');
    if (roll < 4) return { status: 200, body: '<html>Hotel</html>' };
    if (roll < 6) return { status: 502, body: 'Bad gateway' };
    if (roll < 11) this.delayed.push(parcel);
    if (roll < 8) throw new NoReply('timeout');
    const reply = await this.deliver(parcel);
    if (roll >= 11 && roll < 15) throw new NoReply('timeout');
    if (roll >= 15 && roll < 19) await this.meanwhile(parcel.person);
    return reply;
  }

  /** Hands the server a request that has been under way for a while. Nobody hears the reply. */
  async deliverLate() {
    const [late] = this.delayed.splice(this.random.below(this.delayed.length || 1), 1);
    if (late) await this.deliver(late);
    return this.delayed.length;
  }
}
