import {TIMEOUT, type ApiError} from '../../api/errors';
import {SEND_TIMEOUT_MS} from '../../api/http';

/** The sends that await the server's `ack` or `refused`, by idempotency key. */
export class Acknowledgements {
  private readonly waiting = new Map<string, (error?: ApiError) => void>();

  expect(key: string): Promise<void> {
    this.settle(key, TIMEOUT);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => this.settle(key, TIMEOUT),
        SEND_TIMEOUT_MS,
      );
      this.waiting.set(key, error => {
        clearTimeout(timer);
        return error ? reject(error) : resolve();
      });
    });
  }

  settle(key: string, error?: ApiError): void {
    this.waiting.get(key)?.(error);
    this.waiting.delete(key);
  }

  failAll(error: ApiError): void {
    [...this.waiting.keys()].forEach(key => this.settle(key, error));
  }
}
