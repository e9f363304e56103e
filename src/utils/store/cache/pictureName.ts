export type PictureKind = 'scan' | 'product';

/** Starts with the owner's id. Both platforms read a picture's format from its bytes, but iOS wants an extension. */
export const pictureName = (userId: string, kind: PictureKind, id: string): string =>
  `${userId}_${kind}_${id}.jpg`;

export const ownerOfPicture = (name: string): string => name.slice(0, name.indexOf('_'));
