import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Scan } from '../../../core/api/scans.ts';
import { filtersOf, NO_CHOICES } from '../../../core/choices.ts';
import { SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import { nameOfLook } from '../../../core/look.ts';
import type { Rates } from '../../../core/money.ts';
import { findLink } from '../../../core/sharedText.ts';
import type { Shopper } from '../../catalogue/search/types.ts';
import { messageOf, Refusal } from '../../errors.ts';
import type { CommandServices } from '../../services.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import type { Detector, Photo, Vision } from '../../vision/types.ts';
import { analysePhoto, failureOf } from '../../scans/worker/analysePhoto.ts';
import { alsoFinding, originalOf, toOriginal, withItem } from '../../scans/original.ts';
import { shopLook } from '../../scans/reading/shopLook.ts';

/** The API's limit is on what a phone sends after downscaling. A file here is as the camera wrote it. */
export const MAX_FILE_BYTES = 100 * 2 ** 20;

export interface InputScanner {
  services: CommandServices;
  vision: Vision;
  detector: Detector;
  /** The detector gives only the piece at one point, which need not be a linked page's product. */
  isPointed: boolean;
  shopper: Shopper;
  /** The most that the whole look may cost. */
  total?: number;
  rates: Rates;
  cwd: string;
  signal: AbortSignal;
}

export interface InputResult {
  /** Shaped like the reply of GET /scans/:id. An input that could not be read has a photo of no size. */
  scan: Scan;
  /** Why it failed, in words. */
  reason: string | null;
}

async function readPhotoFile(path: string): Promise<Photo> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((error) => {
    if (error.code === 'ENOENT') throw new Refusal('not_found', 'There is no such file.');
    if (error.code === 'EISDIR')
      throw new Refusal('photo_not_an_image', 'This is a folder. Name the photos in it.');
    throw new Refusal('bad_request', `This file cannot be read (${error.code}).`);
  });
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Refusal(
      'photo_too_large',
      `This file is over ${MAX_FILE_BYTES / 2 ** 20} MB. Save it as a JPEG.`,
    );
  }
  return normalisePhoto(bytes);
}

/** A whole scan of a file or a link, with no account. Nothing of it is stored. */
export async function scanInput(input: string, scanner: InputScanner): Promise<InputResult> {
  const { services, vision, detector, isPointed, shopper, total = null, rates, cwd, signal } = scanner;
  signal.throwIfAborted();
  const path = resolve(cwd, input);
  const isLink = findLink(input) !== null && !existsSync(path);
  const scan: Scan = {
    id: randomUUID(),
    status: 'done',
    errorCode: null,
    sourceType: isLink ? 'share_url' : 'upload',
    sourceUrl: null,
    createdAt: services.now().toISOString(),
    photo: { width: 0, height: 0 },
    itemCount: 0,
    revision: 1,
    budget: shopper.budget,
    style: shopper.style,
    filters: filtersOf(shopper),
    ratesDate: rates.date,
    items: [],
    people: [],
    original: null,
  };

  let deadline: AbortSignal | undefined;
  try {
    const { url, photo, product } = isLink
      ? await (await import('../../links/readLink.ts')).readLink(services.fetch, input, signal)
      : { url: null, photo: await readPhotoFile(path), product: undefined };
    scan.sourceUrl = url;
    scan.photo = { width: photo.width, height: photo.height };

    const sold = product ? originalOf(product) : null;
    deadline = AbortSignal.timeout(SCAN_DEADLINE_MS);
    const analysis = await analysePhoto(photo, {
      vision,
      detector: isPointed ? detector : alsoFinding(detector, sold),
      signal: AbortSignal.any([signal, deadline]),
    });
    const original =
      sold &&
      toOriginal(
        isPointed && sold.garment === 'unnamed' ? sold : withItem(sold, analysis.items, analysis.people),
        { url: url!, items: analysis.items },
        shopper.budget.currency,
        rates,
      );
    const { items, version, queryVectors } = analysis;
    const searchable = items.map((item, index) => ({
      item,
      query: { version, queryVectors: queryVectors[index]! },
    }));
    const shopping = { shopper, rates, original, choices: NO_CHOICES, limit: total };
    const people = analysis.people.map((person) => ({ ...person, chosen: person.read }));
    const found = { ...scan, itemCount: items.length, name: nameOfLook(items), people, original };
    const read = async (): Promise<Scan> => ({
      ...found,
      ...(await shopLook(services, searchable, shopping)),
    });
    if (!services.settings.CHANNEL3_API_KEY) return { scan: await read(), reason: null };
    const { afterMoreShops } = await import('../../outside/withMoreShops.ts');
    return { scan: await afterMoreShops({ services, vision, signal }, shopper, read), reason: null };
  } catch (error) {
    signal.throwIfAborted();
    const unreadable = error instanceof Refusal ? error.code : 'internal';
    const errorCode = deadline ? failureOf(error, deadline) : unreadable;
    const reason =
      errorCode === 'timeout' ? `The scan took over ${SCAN_DEADLINE_MS / 1000} s.` : messageOf(error);
    return { scan: { ...scan, status: 'failed', errorCode }, reason };
  }
}
