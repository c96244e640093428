import { Injectable, Optional } from '@nestjs/common';
import { refuse } from '@ovens/domain';
import {
  RateLimiterMemory,
  RateLimiterRedis,
  RateLimiterRes,
  RLWrapperTimeouts,
  type RateLimiterAbstract
} from 'rate-limiter-flexible';
import { Config } from '../../config/config';
import { Redis } from '../redis';

const QUARTER_HOUR = 15 * 60;
const REDIS_PATIENCE_MS = 250;

/** Only wrong guesses count against an address, and one account's can use up few of them, so a factory stays open. */
export const RATES = {
  requests: { points: 6_000, duration: 60 },
  guessesHere: { points: 10, duration: QUARTER_HOUR },
  guessesAtAccount: { points: 100, duration: QUARTER_HOUR },
  guessesFromAddress: { points: 1_000, duration: QUARTER_HOUR }
};
type Rate = keyof typeof RATES;

const tooMany = ({ msBeforeNext }: RateLimiterRes) =>
  refuse('rate_limited', { seconds: Math.max(1, Math.ceil(msBeforeNext / 1000)) }, 429);

/** While Redis is away or slow, each server counts by itself. */
function limiterFor(rate: Rate, redis?: Redis): RateLimiterAbstract {
  const local = new RateLimiterMemory(RATES[rate]);
  if (!redis) return local;
  const limiter = new RateLimiterRedis({
    ...RATES[rate],
    storeClient: redis.commands,
    keyPrefix: `${redis.prefix}:${rate}`,
    useRedisPackage: true,
    rejectIfRedisNotReady: true
  });
  return new RLWrapperTimeouts({ limiter, timeoutMs: REDIS_PATIENCE_MS, insuranceLimiter: local });
}

@Injectable()
export class RateLimits {
  private readonly limiters?: Record<Rate, RateLimiterAbstract>;

  constructor(config: Config, @Optional() redis?: Redis) {
    const entries = (Object.keys(RATES) as Rate[]).map((rate) => [rate, limiterFor(rate, redis)]);
    if (config.rateLimit) this.limiters = Object.fromEntries(entries);
  }

  countRequest(userId: string): Promise<unknown> | undefined {
    return this.limiters?.requests.consume(userId).catch((error: unknown) => {
      throw error instanceof RateLimiterRes ? tooMany(error) : error;
    });
  }

  /** Tries a password or a code, unless too many wrong ones came before it. `verify` gives nothing for a wrong one. */
  async guess<T>(account: string, address: string, verify: () => Promise<T | undefined>): Promise<T | undefined> {
    const { limiters } = this;
    if (!limiters) return verify();
    const counters: [Rate, string][] = [
      ['guessesHere', `${address} ${account}`],
      ['guessesAtAccount', account],
      ['guessesFromAddress', address]
    ];
    const assertAllowed = async () => {
      for (const [rate, key] of counters) {
        const used = await limiters[rate].get(key);
        if (used && used.consumedPoints >= RATES[rate].points) throw tooMany(used);
      }
    };

    await assertAllowed();
    const result = await verify();
    // Guesses sent all at once pass the first check together, so without this one they would all get an answer.
    await assertAllowed();
    if (result === undefined) await Promise.all(counters.map(([rate, key]) => limiters[rate].penalty(key)));
    return result;
  }
}
