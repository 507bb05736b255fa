import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from './refusal';

/** Spends `cost` of a key's allowance, or refuses. */
export type RateLimit = (key: string, cost?: number) => Promise<void>;

export function createRateLimit(
  allowance: number,
  seconds: number,
  message?: string,
): RateLimit {
  const limiter = new RateLimiterMemory({points: allowance, duration: seconds});
  return async (key, cost = 1) => {
    await limiter.consume(key, cost).catch((spent: RateLimiterRes) => {
      throw new Refusal('rate_limited', message, {
        retryAfterMs: spent.msBeforeNext,
      });
    });
  };
}
