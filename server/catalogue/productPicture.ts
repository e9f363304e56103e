export const productPictureBlob = (imageKey: string): string => `products/${imageKey}.jpg`;

export const productPictureUrl = (publicUrl: string, imageKey: string): string =>
  `${publicUrl}/images/${imageKey}.jpg`;
