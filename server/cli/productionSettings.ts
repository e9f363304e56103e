import * as z from 'zod';
import {
  vendorSettingsSchema,
  readSettings,
  settingsSchema,
  type Environment,
  type VendorSettings,
  type Settings,
} from '../settings.ts';

/** `serve` and `worker` take the same settings, so that a deployment has one list of them. */
export function productionSettings(environment: Environment): Settings & VendorSettings {
  const { DATABASE_URL, PUBLIC_URL, ANTHROPIC_API_KEY } = settingsSchema.shape;
  const schema = z.object({
    ...settingsSchema.shape,
    ...vendorSettingsSchema.shape,
    DATABASE_URL: DATABASE_URL.unwrap(),
    PUBLIC_URL: PUBLIC_URL.unwrap(),
    ANTHROPIC_API_KEY:
      environment.OUTFIT_DETECTOR === 'local' ? ANTHROPIC_API_KEY : ANTHROPIC_API_KEY.unwrap(),
  });
  return readSettings(schema, environment);
}
