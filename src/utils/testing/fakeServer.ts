import { ZodError } from 'zod';
import { appleSignInSchema, type Session } from '../../../core/api/account';
import { ERROR_STATUS, type ErrorCode } from '../../../core/api/errors';
import type { Rates } from '../../../core/money';
import { newId } from '../api/newId';
import { FakeAccount, summaryOfItems, type FakeScan } from './FakeAccount';
import { Refusal } from './fakeCall';
import { fakeRoutes } from './fakeRoutes';
import { sampleOutfit } from './samples';

const ID = /[\da-f]{8}-[\da-f-]{27}/g;

const CREATES = /^POST .*\/(signals|favourites|collections|entries)$/;

/** A refusal, or a connection that drops before the request arrives or before its reply does, or a Wi-Fi's own page. */
export type Fault = ErrorCode | 'request lost' | 'reply lost' | 'sign-in page';

type NativeFormData = { getParts(): { fieldName: string; string?: string; uri?: string }[] };

const fieldsOf = (body: string | NativeFormData = '{}') =>
  typeof body === 'string'
    ? JSON.parse(body)
    : Object.fromEntries(body.getParts().map((part) => [part.fieldName, part.string ?? part.uri]));

const reply = (status: number, body?: unknown) => {
  const text = JSON.stringify(body) ?? '';
  return { status, ok: status < 300, text: async () => text };
};

/** Answers `fetch`. Routes are named as in `fakeRoutes`: 'POST /scans', 'GET /scans/:id'. */
export class FakeServer {
  /** Whoever signs in next. */
  account = new FakeAccount('none', { onboarded: false, consent: false });
  /** What the next scan finds. */
  outfit = sampleOutfit();
  /** How a new or retried scan stands when it is first read. Leave it 'analysing' and use `changeScan` to move it on. */
  analysis: Pick<FakeScan, 'status' | 'errorCode'> = { status: 'done', errorCode: null };
  rates: Rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, GBP: 0.85, JPY: 170 } };
  /** The ids of products that have left their shops. */
  gone = new Set<string>();
  /** Every request that arrived. */
  requests: string[] = [];

  private accounts = new Map<string, FakeAccount>();
  private sessions = new Map<string, FakeAccount>();
  private faults = new Map<string, Fault>();
  private holds = new Map<string, Promise<void>>();
  private connections: (() => void)[] = [];
  private scanChange = Promise.withResolvers<void>();

  /** The route fails until the returned function is called. */
  fail(route: string, fault: Fault): () => void {
    this.faults.set(route, fault);
    return () => this.faults.delete(route);
  }

  /** The route does its work, but its replies wait until the returned function is called. */
  hold(route: string): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.holds.set(route, promise);
    return resolve;
  }

  count = (route: string) => this.requests.filter((request) => request === route).length;

  openSession(): Session {
    const sessionToken = newId();
    this.accounts.set(this.account.profile.id, this.account);
    this.sessions.set(sessionToken, this.account);
    return { userId: this.account.profile.id, sessionToken };
  }

  accountOf = (userId: string) => this.accounts.get(userId);

  endSession = (token: string) => void this.sessions.delete(token);

  endSessions = () => this.sessions.clear();

  changeScan(scan: FakeScan, change: Partial<FakeScan>): FakeScan {
    this.scanChange.resolve();
    this.scanChange = Promise.withResolvers();
    Object.assign(scan, change, { revision: scan.revision + 1 });
    return Object.assign(scan, summaryOfItems(scan));
  }

  nextScanChange = () => this.scanChange.promise;

  /** A request left open would keep its 30 s timer, and Jest with it. */
  hangUp = () => this.connections.forEach((drop) => drop());

  fetch(address: string, { method, headers, body, signal }) {
    return new Promise((resolve, reject) => {
      const drop = () => reject(new TypeError('Network request failed'));
      this.connections.push(drop);
      signal.addEventListener('abort', drop);
      const token = headers.Authorization?.replace('Bearer ', '');
      this.serve(method, new URL(address), token, fieldsOf(body)).then(resolve, reject);
    });
  }

  private async serve(method: string, url: URL, token: string, body: Record<string, unknown>) {
    const route = `${method} ${url.pathname.replace(ID, ':id')}`;
    const fault = this.faults.get(route);
    if (fault === 'request lost') throw new TypeError('Network request failed');
    if (fault === 'sign-in page') return reply(200, '<h1>Sign in to Wi-Fi</h1>');
    this.requests.push(route);
    let response;
    try {
      if (fault && fault !== 'reply lost') throw new Refusal(fault);
      const answer = await this.answer(route, url, token, body);
      response = reply(answer === undefined ? 204 : CREATES.test(route) ? 201 : 200, answer);
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof ZodError)) throw error;
      const code = error instanceof Refusal ? error.code : 'bad_request';
      const resetAt = code === 'daily_limit' ? new Date(Date.now() + 3600_000).toISOString() : undefined;
      response = reply(ERROR_STATUS[code], { code, message: error.message, resetAt });
    }
    await this.holds.get(route);
    if (fault === 'reply lost') throw new TypeError('Network request failed');
    return response;
  }

  private answer(route: string, url: URL, token: string, body: Record<string, unknown>) {
    if (route === 'POST /auth/apple') return appleSignInSchema.parse(body) && this.openSession();
    const account = this.sessions.get(token);
    if (!account) throw new Refusal('unauthorized');
    if (account.deleted) throw new Refusal('account_deleted');
    const [ids, query] = [url.pathname.match(ID) ?? [], Object.fromEntries(url.searchParams)];
    return fakeRoutes[route]({ server: this, account, token, ids, query, body });
  }
}
