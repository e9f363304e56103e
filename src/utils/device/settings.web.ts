/// <reference lib="dom" />
import type { OpenSettings } from './types';

/** A page may not open the browser's settings, so this says where they are. */
export const openSettings: OpenSettings = async () =>
  alert(
    "On a phone this opens Settings. Here, allow the camera in the site's settings, or drop ?deny from the address.",
  );
