import { accountCases } from './accountCases.ts';
import type { Cases } from './contract.ts';
import { itemCases } from './itemCases.ts';
import { resultCases } from './resultCases.ts';
import { savedCases } from './savedCases.ts';
import { scanCases } from './scanCases.ts';

export const cases: Cases = { ...accountCases, ...scanCases, ...resultCases, ...itemCases, ...savedCases };
