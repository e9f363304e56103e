import { v7 } from 'uuid';

/** Hermes has no `crypto`. An id need only be unique, not secret, and version 7 adds the time to make it so. */
export const newId = (): string =>
  v7({ random: Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256)) });
