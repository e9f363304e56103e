import * as fc from 'fast-check';
import { placeBadges } from './placeBadges';
import { outfitBox, placeBox, placePhoto } from './plateLayout';

const fraction = fc.integer({ min: 0, max: 90 }).map((percent) => percent / 100);
const box = fc
  .record({ x: fraction, y: fraction, w: fraction, h: fraction })
  .map(({ x, y, w, h }) => ({ x, y, w: (1 - x) * (w + 0.1), h: (1 - y) * (h + 0.1) }));
const side = fc.integer({ min: 50, max: 1600 });
const photo = fc.record({ width: side, height: side });

/** The result's photo on a screen 320 points wide. */
const frame = { width: 168, height: 210 };

test('the crop shows every box whole', () => {
  fc.assert(
    fc.property(photo, fc.array(box, { minLength: 1 }), (size, boxes) => {
      const placed = placePhoto(size, frame, outfitBox(boxes));
      return boxes
        .map((each) => placeBox(each, placed))
        .every(
          ({ left, top, width, height }) =>
            Math.min(left, top, frame.width - left - width, frame.height - top - height) > -1e-6,
        );
    }),
    { seed: 1 },
  );
});

test('up to 20 numbers stay in the frame and never cover each other', () => {
  const outfits = fc.oneof(
    fc.array(box, { maxLength: 20, size: 'max' }),
    box.map((same) => Array(20).fill(same)),
  );
  fc.assert(
    fc.property(outfits, (boxes) => {
      const badges = placeBadges(
        boxes.map((each) => placeBox(each, { left: 0, top: 0, ...frame })),
        frame,
      );
      expect(badges).toHaveLength(boxes.length);
      return badges.every(
        ({ left, top, width: size }, index) =>
          Math.min(left, top, frame.width - left - size, frame.height - top - size) >= 0 &&
          badges
            .slice(index + 1)
            .every((other) => Math.max(Math.abs(other.left - left), Math.abs(other.top - top)) >= size),
      );
    }),
    { seed: 1 },
  );
});

test('where there is room, a number is a full-size target on the corner of its box', () => {
  expect(placeBadges([{ left: 50, top: 60, width: 70, height: 90 }], frame)).toEqual([
    { left: 28, top: 38, width: 44, height: 44 },
  ]);
});
