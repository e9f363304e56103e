import type { FastifyReply } from 'fastify';
import { Turns } from '../Turns.ts';
import { hangUpSignal } from './hangUpSignal.ts';

export const REQUEST_TURNS = { atOnce: Infinity, eachUser: 2, waiting: 50 };
const turns = new Turns(REQUEST_TURNS);

/** Runs a request's work on the database in turn with its user's others, so that one user cannot hold every connection. */
export const inTurn = <T>(reply: FastifyReply, work: () => Promise<T>): Promise<T> =>
  turns.take(reply.request.userId, work, hangUpSignal(reply));
