import sharp from 'sharp';
import type { BlobStore } from '../storage/types.ts';
import type { Photo } from '../vision/types.ts';
import { productPictureBlob } from './productPicture.ts';

/** The stored small copy that a product's vector is made from; null if it has been lost. */
export async function readProductPicture(blobs: BlobStore, imageKey: string): Promise<Photo | null> {
  const jpeg = await blobs.get(productPictureBlob(imageKey));
  if (!jpeg) return null;
  const { width, height } = await sharp(jpeg).metadata();
  return { jpeg, width, height };
}
