import { AttError, type RadioLink } from './Radio';

export interface NativeError {
  errorCode: number;
  attErrorCode?: number;
  iosErrorCode?: number;
  androidErrorCode?: number;
}

/** ble-plx's native halves pass an error as JSON in its message. */
export function nativeError(fields: NativeError): Error {
  const absent = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null };
  return new Error(JSON.stringify({ ...absent, ...fields }));
}

/** A connected device as both systems treat it: one GATT operation at a time, in order. */
export class NativeConnection {
  discovered = false;
  private last: Promise<unknown> = Promise.resolve();
  private ending: Error | null = null;
  private readonly waiting = new Set<(error: Error) => void>();

  constructor(readonly link: RadioLink) {}

  /** `errorCode` is the library's code for this kind of operation failing. */
  run<Result>(errorCode: number, operation: (link: RadioLink) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.add(reject);
      this.last = this.last
        .then(() => (this.ending ? Promise.reject(this.ending) : operation(this.link)))
        .then(resolve, (error) => {
          if (!(error instanceof AttError)) return reject(error);
          const field = error.status < 0x80 ? 'attErrorCode' : 'androidErrorCode';
          reject(nativeError({ errorCode, [field]: error.status }));
        })
        .finally(() => this.waiting.delete(reject));
    });
  }

  end(error: Error): void {
    this.ending = error;
    for (const reject of this.waiting) reject(error);
  }
}
