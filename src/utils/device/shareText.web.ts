/// <reference lib="dom" />
import type { ShareText } from './shareText';

/** Most desktop browsers have no share sheet. */
export const shareText: ShareText = async (message) => {
  await navigator.clipboard.writeText(message);
  return 'copied';
};
