export type FetchFault = 'bad_address' | 'not_public' | 'too_many_hops' | 'too_large' | 'timeout' | 'network';

/** Its message names at most the host, because a feed's path and query may hold a key. */
export class FetchFailure extends Error {
  readonly fault: FetchFault;
  /** With `network`: the system's code, such as ENOTFOUND. */
  readonly networkCode: string | undefined;

  constructor(fault: FetchFault, message: string, networkCode?: string) {
    super(message);
    this.fault = fault;
    this.networkCode = networkCode;
  }
}
