import { setTimeout as sleep } from 'node:timers/promises';
import Anthropic, { APIConnectionError, APIError } from '@anthropic-ai/sdk';
import { Refusal } from '../../errors.ts';
import type { Detector, PhotoView } from '../types.ts';
import { readOutfitReply } from './outfitReply.ts';
import { outfitRequest } from './outfitRequest.ts';

export interface ClaudeOptions {
  apiKey: string;
  baseUrl?: string | undefined;
  model: string;
  /** Runs before each request, a retry too. Throwing keeps the photo from being sent. */
  beforeRequest?: () => Promise<void>;
  onUsage?: (usage: Anthropic.Usage) => void;
}

const USUAL_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 5000;
const BUSY_STATUSES = [429, 529];

/** Null when a second try cannot help, or would come too late for a waiting shopper. */
function pauseBeforeRetry(error: unknown): number | null {
  if (error instanceof APIConnectionError) return USUAL_PAUSE_MS;
  if (!(error instanceof APIError) || error.status === undefined) return null;
  if (error.status < 500 && ![408, 409, 429].includes(error.status)) return null;
  const pause = Number(error.headers?.get('retry-after')) * 1000 || USUAL_PAUSE_MS;
  return pause <= LONGEST_PAUSE_MS ? pause : null;
}

export function createClaudeDetector({
  apiKey,
  baseUrl,
  model,
  beforeRequest,
  onUsage,
}: ClaudeOptions): Detector {
  // The SDK's own retries would obey a `retry-after` of any length, and would skip `beforeRequest`.
  const client = new Anthropic({ apiKey, baseURL: baseUrl, maxRetries: 0 });

  async function ask({ photo, signal }: PhotoView): Promise<Anthropic.Message> {
    signal.throwIfAborted();
    await beforeRequest?.();
    return client.messages.create(outfitRequest(photo, model), { signal });
  }

  async function askAgain(view: PhotoView, error: unknown): Promise<Anthropic.Message> {
    const pause = pauseBeforeRetry(error);
    if (pause === null) throw error;
    await sleep(pause, undefined, { signal: view.signal });
    return ask(view);
  }

  return async (view, onGuess) => {
    let isWaiting = true;
    // Where Claude's boxes agree, these passes are all that its items need. The others are wasted, so they take only
    // cores that would idle.
    async function guess(): Promise<void> {
      await view.untilSpare();
      const detections = isWaiting ? await view.detect() : [];
      if (isWaiting) onGuess?.(detections);
    }
    guess().catch(() => {});
    const message = await ask(view)
      .catch((error) => askAgain(view, error))
      .catch((error) => {
        const busy = error instanceof APIError && BUSY_STATUSES.includes(error.status);
        throw busy ? new Refusal('overloaded', `Claude is busy (${error.status}).`) : error;
      })
      .finally(() => (isWaiting = false));
    onUsage?.(message.usage);
    if (message.stop_reason !== 'end_turn') throw new Error(`Claude stopped early: ${message.stop_reason}`);
    const text = message.content.map((block) => (block.type === 'text' ? block.text : '')).join('');
    const read = readOutfitReply(text, view.photo).map(async (detection) => ({
      ...detection,
      anchor: await view.anchorOf(detection),
      cut: await view.cutOf(detection),
    }));
    return Promise.all(read);
  };
}
