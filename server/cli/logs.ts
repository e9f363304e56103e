import { pino, type Logger } from 'pino';
import { escapeControls } from '../../core/controlCharacters.ts';
import type { Settings } from '../settings.ts';

const hooks = { streamWrite: escapeControls };

/** For `serve` and `worker`: a JSON object a line, on stdout. */
export const serviceLog = ({ LOG_LEVEL = 'info' }: Settings, name: string): Logger =>
  pino({ name, level: LOG_LEVEL, hooks });

/** For commands that a person watches: only trouble, and on stderr, since stdout holds the result. */
export const terminalLog = ({ LOG_LEVEL = 'warn' }: Settings): Logger =>
  pino({ level: LOG_LEVEL, base: null, hooks }, process.stderr);
