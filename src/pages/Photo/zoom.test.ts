import * as fc from 'fast-check';
import { targetSchema } from '../../../core/api/pointing';
import { boxBetween, MOST_SCALE, NO_ZOOM, onPhotoAt, pinched, placeZoomed } from './zoom';

const frame = { width: 390, height: 600 };
const side = fc.integer({ min: 100, max: 1600 });
const photo = fc.record({ width: side, height: side });
const place = fc.record({ x: fc.integer({ min: -50, max: 440 }), y: fc.integer({ min: -50, max: 650 }) });
const pinches = fc.array(fc.tuple(fc.double({ min: 0.2, max: 4, noNaN: true }), place, place));
const after = (size, moves) => moves.reduce((zoom, move) => pinched(size, frame, zoom, ...move), NO_ZOOM);

test('no pinch shrinks the photo below the frame or loses it', () => {
  fc.assert(
    fc.property(photo, pinches, (size, moves) => {
      const zoom = after(size, moves);
      const { left, top, width, height } = placeZoomed(size, frame, zoom);
      expect(zoom.scale >= 1 && zoom.scale <= MOST_SCALE).toBe(true);
      expect(Math.min(left + width, frame.width) - Math.max(left, 0)).toBeCloseTo(
        Math.min(width, frame.width),
      );
      expect(Math.min(top + height, frame.height) - Math.max(top, 0)).toBeCloseTo(
        Math.min(height, frame.height),
      );
    }),
    { seed: 1 },
  );
});

test('what lay under the fingers follows them', () => {
  const size = { width: 780, height: 1200 };
  const [from, to] = [
    { x: 100, y: 200 },
    { x: 140, y: 260 },
  ];
  const now = onPhotoAt(to, placeZoomed(size, frame, pinched(size, frame, NO_ZOOM, 3, from, to)));
  expect([now.x, now.y]).toEqual([expect.closeTo(100 / 390), expect.closeTo(200 / 600)]);
});

test('a box dragged in any direction, also past the edge, is one that the server takes', () => {
  fc.assert(
    fc.property(photo, pinches, place, place, (size, moves, start, end) => {
      const box = boxBetween([start, end], placeZoomed(size, frame, after(size, moves)));
      fc.pre(Math.min(box.w, box.h) >= 0.01);
      expect(targetSchema.safeParse({ box }).success).toBe(true);
    }),
    { seed: 1 },
  );
});
