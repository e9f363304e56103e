import sharp from 'sharp';
import { dataPath } from './sharedData.ts';

/** Photos of the shared data side by side, `across` to a row, on white. */
async function joinedPhoto(paths: readonly string[], across = paths.length): Promise<Buffer> {
  const cells = paths.map((path) => sharp(dataPath(path)).resize(480, 720).toBuffer());
  return sharp(await Promise.all(cells), { join: { across, background: 'white' } })
    .jpeg()
    .toBuffer();
}

export const twoFriends = (): Promise<Buffer> => joinedPhoto(['looks/beach.jpg', 'looks/boardwalk.jpg']);
