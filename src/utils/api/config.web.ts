/// <reference lib="dom" />
import type { config as phoneConfig } from './config';

/** The demo server serves the page, and stands in for Apple and the store. */
export const config: Pick<typeof phoneConfig, 'serverUrl'> = { serverUrl: location.origin };
