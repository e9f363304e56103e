// Every slice fills itself from the first of these actions and empties itself on the second.
import { createAction } from '@reduxjs/toolkit';
import type { Sections } from '../types';

export interface OpenedSession extends Partial<Sections> {
  userId: string;
  account: Sections['account'];
  pictures: Record<string, string>;
}

export const sessionOpened = createAction<OpenedSession>('session/opened');
export const sessionClosed = createAction('session/closed');
