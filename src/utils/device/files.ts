import OutfitFiles from './NativeOutfitFiles';
import type { Files } from './types';

const uriOf = (name: string): string => OutfitFiles.folderUri() + name;

export const files: Files = {
  async list() {
    const folder = OutfitFiles.folderUri();
    return Object.fromEntries((await OutfitFiles.listFiles()).map((name) => [name, folder + name]));
  },
  async copy(uri, name) {
    await OutfitFiles.copyFile(uri, name);
    return uriOf(name);
  },
  async download(url, name, token) {
    await OutfitFiles.downloadFile(url, token ? `Bearer ${token}` : '', name);
    return uriOf(name);
  },
  remove: (name) => OutfitFiles.removeFile(name),
  // React Native's FormData reads the file itself when it is given this shape in place of a Blob.
  formPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
