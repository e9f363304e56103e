import sharp from 'sharp';
import { loopbackServer, type LoopbackServer } from '../../testing/loopbackServer.ts';
import { fingerprint } from '../importing/productRow.ts';

/** A plain picture whose colour follows from its name, so that equal names give equal bytes. */
export const picture = (name: string): Promise<Buffer> =>
  sharp({
    create: { width: 900, height: 1200, channels: 3, background: `#${fingerprint(name).slice(0, 6)}` },
  })
    .jpeg()
    .toBuffer();

/** A body, a status, or `cut` for a connection that breaks. A function may hold the reply back. */
type Reply = string | Buffer | number | { cut: string };

export interface ShopServer extends LoopbackServer {
  /** By path. Any other path that ends in .jpg is a picture. */
  replies: Map<string, Reply | (() => Promise<Reply>)>;
  /** The pictures asked for since the last call. */
  takePictureRequests(): string[];
}

export async function shopServer(): Promise<ShopServer> {
  const replies: ShopServer['replies'] = new Map();
  const server = await loopbackServer(async (request, response) => {
    const path = request.url!.split('?')[0]!;
    const planned =
      replies.get(path) ?? (path.endsWith('.jpg') ? await picture(path.split('/').at(-1)!) : 404);
    const reply = typeof planned === 'function' ? await planned() : planned;
    if (typeof reply === 'number') response.writeHead(reply, { 'retry-after': '0' }).end();
    else if (typeof reply === 'string' || Buffer.isBuffer(reply)) response.end(reply);
    else response.write(reply.cut, () => response.destroy());
  });
  const takePictureRequests = (): string[] =>
    server.requests
      .splice(0)
      .filter((path) => path.includes('.jpg'))
      .map((path) => path.split('/').at(-1)!)
      .sort();
  return { ...server, replies, takePictureRequests };
}
