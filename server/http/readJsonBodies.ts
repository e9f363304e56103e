import { Refusal } from '../errors.ts';
import type { App } from './App.ts';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_DEPTH = 16;

/** Refuses what PostgreSQL could not store as it was sent, and nesting that no route needs. */
function checkValue(value: unknown, path: string[]): void {
  const refuse = (fault: string): never => {
    throw new Refusal('bad_request', `${path.join('.').slice(0, 100).toWellFormed() || 'body'}: ${fault}`);
  };
  if (typeof value === 'string') {
    if (value.includes('\0')) refuse('Remove the NUL character');
    if (!value.isWellFormed()) refuse('The text holds half of a character (a lone surrogate)');
  } else if (typeof value === 'object' && value !== null) {
    if (path.length >= MAX_DEPTH) refuse(`Nested more than ${MAX_DEPTH} levels deep`);
    for (const [key, child] of Object.entries(value)) checkValue(child, [...path, key]);
  }
}

export function readJsonBodies(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients send this content type with every request, also with those that have no body.
    if (text === '') return done(null, undefined);
    void parse(request, text, (error, body) =>
      done(error && new Refusal('bad_request', 'body: Not valid JSON'), body),
    );
  });
  app.addHook('preValidation', async (request) => {
    if (request.mediaType === 'application/json') checkValue(request.body, []);
  });
}
