/// <reference lib="dom" />
import type { Files } from './types';

const openFolder = (): Promise<Cache> => caches.open('outfit-files');
const uriOf = async (response: Response): Promise<string> => URL.createObjectURL(await response.blob());

const download: Files['download'] = async (url, name, token) => {
  const response = await fetch(url, { headers: token ? { Authorization: `Bearer ${token}` } : {} });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  const picture = await response.blob();
  await (await openFolder()).put(`/${name}`, new Response(picture));
  return URL.createObjectURL(picture);
};

export const files: Files = {
  async list() {
    const folder = await openFolder();
    const stored = (await folder.keys()).map(async (request) => [
      new URL(request.url).pathname.slice(1),
      await uriOf((await folder.match(request))!),
    ]);
    return Object.fromEntries(await Promise.all(stored));
  },
  copy: download,
  download,
  async remove(name) {
    await (await openFolder()).delete(`/${name}`);
  },
  formPart: async (uri) => (await fetch(uri)).blob(),
};
