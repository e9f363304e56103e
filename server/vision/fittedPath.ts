import { join } from 'node:path';

/** The path of a file that `npm run fit` makes. */
export const fittedPath = (name: string): string => join(import.meta.dirname, 'fitted', name);
