import { readSettings, settingsSchema } from '../../settings.ts';
import type { ModelStore } from '../runtime/downloadModelFile.ts';

const settings = readSettings(settingsSchema, process.env);

/** The machine's shared models folder, for tests, fitting and benchmarks. */
export const testModelStore: ModelStore = {
  modelsDir: settings.OUTFIT_MODELS,
  hubUrl: settings.HF_ENDPOINT,
  onProgress: console.error,
};
