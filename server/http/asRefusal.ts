import type { FastifyError } from 'fastify';
import { Refusal } from '../errors.ts';
import { StoreFailure } from '../storage/types.ts';

const FOREIGN_KEY_VIOLATION = '23503';
// The network's errors, then PostgreSQL's: connection, resources, shutdown or start-up, and deadlock.
const OUTAGE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|53...|57P0.|40P01)$/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export const accountDeleted = (): Refusal => new Refusal('account_deleted', 'This account has been deleted.');

export const unavailable = (cause?: unknown): Refusal =>
  new Refusal('unavailable', 'The service is unavailable just now. Try again shortly.', { cause });

type Thrown = Partial<FastifyError> & { constraint?: string };

/** A write failed because its user's account was deleted after the request began. */
export const isAccountGone = ({ code, constraint = '' }: Thrown): boolean =>
  code === FOREIGN_KEY_VIOLATION && constraint.endsWith('_user_id_fkey');

function invalidFields({ validation = [], validationContext }: Thrown): Refusal {
  const faults = validation.slice(0, 5).map(({ instancePath, message }) => {
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return `${field}: ${message?.slice(0, 200)}`;
  });
  return new Refusal('bad_request', faults.join('; '));
}

/** What the client is told about anything that a route throws. */
export function asRefusal(thrown: unknown): Refusal {
  if (thrown instanceof Refusal) return thrown;
  const error = Object(thrown) as Thrown;
  const { code = '', message = '', statusCode = 500 } = error;

  if (error.validation) return invalidFields(error);
  if (statusCode === 404) return new Refusal('not_found', 'There is nothing at this address.');
  if (statusCode === 413) return new Refusal('body_too_large', 'The request is too large.');
  if (statusCode === 415) return new Refusal('unsupported_media_type', 'Send the body as application/json.');
  if (statusCode < 500) return new Refusal('bad_request', message.slice(0, 200));

  if (isAccountGone(error)) return accountDeleted();
  // Another request changed a row that this one builds on, so a second try will do.
  if (code === FOREIGN_KEY_VIOLATION) return unavailable(thrown);
  if (thrown instanceof StoreFailure || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message))
    return unavailable(thrown);
  return new Refusal('internal', 'Something went wrong on our side.', { cause: thrown });
}
