export type FetchFault = 'bad_address' | 'not_public' | 'too_many_hops' | 'too_large' | 'timeout' | 'network';

/** Its message names at most the host, because a feed's path and query may hold a key. */
export class FetchFailure extends Error {
  readonly fault: FetchFault;

  constructor(fault: FetchFault, message: string) {
    super(message);
    this.fault = fault;
  }
}
