import { findPackageJSON } from 'node:module';
import { dirname } from 'node:path';

/** The checkout, or the installed package, whose code lies one folder deeper. */
export const PACKAGE_ROOT: string = dirname(findPackageJSON(import.meta.url)!);
