import { messageOf } from '../../errors.ts';
import type { Environment } from '../../settings.ts';

/** Only `failed` makes the exit code 1. A check is `skipped` when it needs something that another found missing. */
export interface Verdict {
  status: 'ok' | 'warning' | 'failed' | 'skipped';
  detail: string;
  remedy?: string;
  /** The figures behind `detail`, for programs. */
  data?: object;
}

export interface Finding extends Verdict {
  check: string;
}

export const ok = (detail: string): Verdict => ({ status: 'ok', detail });
export const skipped = (detail: string): Verdict => ({ status: 'skipped', detail });
export const warning = (detail: string, remedy: string): Verdict => ({ status: 'warning', detail, remedy });
export const failed = (detail: string, remedy: string): Verdict => ({ status: 'failed', detail, remedy });

/** For a `catch`. `fetch` keeps its reason in the error's cause. */
export const failedWith =
  (remedy: string) =>
  (error: unknown): Verdict =>
    failed(messageOf(error instanceof TypeError ? (error.cause ?? error) : error), remedy);

const SECRET_SETTING = /_(KEY|AUTHORIZATION|TOKEN)$/;
/** Hiding a shorter one, such as a local database's `outfit`, would garble ordinary words and so give it away. */
const LEAST_SECRET_LENGTH = 8;

/** Another service's error may quote what it was sent. */
export function withoutSecrets(findings: readonly Finding[], environment: Environment): Finding[] {
  const secrets = Object.entries(environment)
    .map(([name, value = '']) => (SECRET_SETTING.test(name) ? value : (URL.parse(value)?.password ?? '')))
    .filter(({ length }) => length >= LEAST_SECRET_LENGTH);
  return findings.map((finding) => ({
    ...finding,
    detail: secrets.reduce((text, secret) => text.replaceAll(secret, '[hidden]'), finding.detail),
  }));
}

export function describeFindings(findings: readonly Finding[]): string {
  const width = Math.max(...findings.map(({ check }) => check.length));
  const lines = findings.map(({ check, status, detail, remedy }) => {
    const head = `${(status === 'failed' ? 'FAILED' : status).padEnd(7)}  ${check.padEnd(width)}  `;
    return (
      head +
      [detail, ...(remedy ? [`→ ${remedy}`] : [])].join('\n').replaceAll('\n', `\n${' '.repeat(head.length)}`)
    );
  });
  return lines.join('\n');
}
