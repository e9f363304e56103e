/// <reference lib="dom" />
import { sessionSchema } from '../../../core/api/account';
import type { SessionVault } from './types';

const KEY = 'outfit.session';

export const sessionVault: SessionVault = {
  read: async () => sessionSchema.nullable().parse(JSON.parse(localStorage.getItem(KEY) ?? 'null')),
  write: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
