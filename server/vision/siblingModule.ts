import { extname } from 'node:path';

/** The address of a module beside another. The checkout runs `.ts` files and the package `.js` files. */
export const siblingModule = (moduleUrl: string, name: string): URL =>
  new URL(name + extname(moduleUrl), moduleUrl);
