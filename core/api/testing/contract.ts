// What the real server and the app's fake one must both do. Each has a test that gives the cases its own `Backend`.
import assert from 'node:assert/strict';
import type * as z from 'zod';
import type { EntitlementStatus } from '../../entitlement.ts';
import type { Category, Department, Tier } from '../../taxonomy.ts';
import type { AppleSignIn } from '../account.ts';
import { ERROR_STATUS, errorSchema, type ErrorCode } from '../errors.ts';
import type { Match } from '../products.ts';
import { scanCreatedSchema, scanSchema, type Person, type Scan, type ScanFailure } from '../scans.ts';

interface StockedProduct {
  id: string;
  styleId: string;
  category: Category;
  /** In dollars. */
  price: number;
  /** To any item of its category. */
  similarity: number;
  tier: Tier;
  department: Department;
  secondHand: boolean;
}

let idsMade = 0;
export const newId = (): string => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, '0')}`;

function product(category: Category, price: number, similarity: number, facts = {}): StockedProduct {
  const id = newId();
  const usual = { styleId: id, tier: 'budget', department: 'all', secondHand: false } as const;
  return { id, category, price, similarity, ...usual, ...facts };
}

export const SHIRT = product('top', 48, 0.95);
export const CHEAP_SHIRT = product('top', 19, 0.8, { department: 'men' });
export const JEANS = product('bottom', 60, 0.9);
export const STOCK = [
  SHIRT,
  product('top', 49, 0.93, { styleId: SHIRT.styleId }),
  product('top', 150, 0.9, { tier: 'designer' }),
  product('top', 24, 0.85),
  CHEAP_SHIRT,
  JEANS,
  product('bottom', 80, 0.85),
  product('bottom', 45, 0.8),
  product('bag', 30, 0.9, { secondHand: true }),
];

/** Each is navy, and described as "navy shirt" and so on. */
export const GARMENTS = { shirt: 'top', jeans: 'bottom', handbag: 'bag' } as const;
type GarmentName = keyof typeof GARMENTS;

/** What `Backend.productPage` sells, in dollars. */
export const PAGE_PRODUCT = { title: 'Wide Jeans', price: 70 };

/** A server that has `STOCK`, and a new user in their trial who has consented, with a budget of $0 to $1,000. */
export interface Backend {
  token: string;
  productPage: string;
  /** `body` goes as JSON, unless it is from `photoForm`. */
  send(
    method: string,
    path: string,
    token: string,
    body?: object,
  ): Promise<{ status: number; body: unknown }>;
  photoForm(id: string): object;
  /** Always of one Apple account. */
  credential(): Promise<AppleSignIn>;
  /** As the store has it. */
  setStatus(status: EntitlementStatus): void;
  sellOut(productId: string): Promise<void>;
  /** The worker's part: a scan stays unfinished until one of these is called. */
  finishScan(id: string, garments: GarmentName[], people: Person[]): Promise<void>;
  failScan(id: string, failure: ScanFailure): Promise<void>;
  /** Puts an unfinished scan past its deadline. */
  overrun(id: string): Promise<void>;
  /** What the models see from now on, at a point or on a person. At first it is the shirt. */
  see(garment: GarmentName | null): void;
}

/** A request is written as in the docs, such as `GET /profile`. */
export class Client {
  readonly backend: Backend;
  private readonly token: string;

  constructor(backend: Backend, token: string = backend.token) {
    this.backend = backend;
    this.token = token;
  }

  private async expect(status: number, request: string, body?: object): Promise<unknown> {
    const [method, path] = request.split(' ') as [string, string];
    const reply = await this.backend.send(method, path, this.token, body);
    assert.equal(reply.status, status, `${request} answered ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async ok<T>(reply: z.ZodType<T>, request: string, body?: object): Promise<T> {
    return reply.parse(await this.expect(200, request, body));
  }

  async created<T>(reply: z.ZodType<T>, request: string, body: object): Promise<T> {
    return reply.parse(await this.expect(201, request, body));
  }

  async noContent(request: string): Promise<void> {
    await this.expect(204, request);
  }

  async refused(code: ErrorCode, request: string, body?: object): Promise<void> {
    assert.equal(errorSchema.parse(await this.expect(ERROR_STATUS[code], request, body)).code, code);
  }

  /** Lets the subscription end. */
  async lapse(): Promise<void> {
    this.backend.setStatus('expired');
    await this.expect(200, 'POST /entitlement/sync');
  }

  async startScan(body: object = this.backend.photoForm(newId())): Promise<string> {
    return (await this.ok(scanCreatedSchema, 'POST /scans', body)).scanId;
  }

  read(id: string, query = ''): Promise<Scan> {
    return this.ok(scanSchema, `GET /scans/${id}${query}`);
  }

  /** A finished scan of a shirt and jeans. */
  async scan({ source, people = [] }: { source?: object; people?: Person[] } = {}): Promise<ScanIds> {
    const id = await this.startScan(source);
    await this.backend.finishScan(id, ['shirt', 'jeans'], people);
    const { items, revision } = await this.read(id);
    return { id, revision, shirt: items[0]!.id, jeans: items[1]!.id };
  }
}

interface ScanIds {
  id: string;
  revision: number;
  shirt: string;
  jeans: string;
}

/** By what each one holds a server to. */
export type Cases = Record<string, (api: Client, backend: Backend) => Promise<void>>;

export const pricesOf = (matches: Match[] = []): number[] =>
  matches.map(({ displayPrice }) => displayPrice.amount);

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Compares only the fields that `expected` names. */
export function has<T extends object>(actual: T | null | undefined, expected: Partial<T>): void {
  const named = Object.keys(expected).map((key) => [key, actual?.[key as keyof T]]);
  assert.deepEqual(Object.fromEntries(named), expected);
}
