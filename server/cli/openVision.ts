import type { Settings } from '../settings.ts';
import type { Vision, VisionOptions } from '../vision/types.ts';
import { untilAborted } from './stopSignal.ts';

/** Gives up when `stop` aborts, since a first start downloads for minutes. */
export async function openVision(
  settings: Settings,
  onProgress: (message: string) => void,
  stop: AbortSignal,
  needs: Pick<VisionOptions, 'fewPhotos'> = {},
): Promise<Vision> {
  const { createVision } = await import('../vision/createVision.ts');
  const opening = createVision({
    modelsDir: settings.OUTFIT_MODELS,
    hubUrl: settings.HF_ENDPOINT,
    threads: settings.OUTFIT_THREADS,
    onProgress,
    ...needs,
  });
  return Promise.race([opening, untilAborted(stop).then(() => Promise.reject(stop.reason))]);
}
