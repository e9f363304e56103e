import type { CDPSession, Page } from '@playwright/test';
import type { Point } from '../../core/api/scans.ts';

const STEPS = 16;

/** Real touches on the whole photo, at fractions of it wherever it lies at that moment. */
export class Fingers {
  private readonly page: Page;
  private readonly session: Promise<CDPSession>;

  constructor(page: Page) {
    this.page = page;
    this.session = page.context().newCDPSession(page);
  }

  async photo() {
    const frame = this.page.getByTestId('whole-photo');
    // Waits for the page to stop sliding in.
    await frame.click({ trial: true });
    return (await frame.getByRole('img', { name: 'Your photo' }).boundingBox())!;
  }

  /** Each finger goes from its first point to its last. */
  async stroke(...fingers: Point[][]): Promise<void> {
    const [photo, session] = await Promise.all([this.photo(), this.session]);
    const at = (part: number) =>
      fingers.map(([from, to = from], id) => ({
        id,
        x: photo.x + (from.x + (to.x - from.x) * part) * photo.width,
        y: photo.y + (from.y + (to.y - from.y) * part) * photo.height,
      }));
    const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const pressed = send('touchStart', at(0));
    for (let step = 1; fingers[0].length > 1 && step <= STEPS; step++)
      await send('touchMove', at(step / STEPS));
    await Promise.all([pressed, send('touchEnd', [])]);
  }

  tap = (point: Point): Promise<void> => this.stroke([point]);
}
