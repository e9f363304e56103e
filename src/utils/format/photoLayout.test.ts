import * as fc from 'fast-check';
import { holds } from '../../../core/boxes';
import { placeBadges } from './placeBadges';
import { outfitBox, placeBox, placePhoto } from './photoLayout';

const fraction = fc.integer({ min: 0, max: 90 }).map((percent) => percent / 100);
const box = fc
  .record({ x: fraction, y: fraction, w: fraction, h: fraction })
  .map(({ x, y, w, h }) => ({ x, y, w: (1 - x) * (w + 0.1), h: (1 - y) * (h + 0.1) }));
const side = fc.integer({ min: 50, max: 1600 });
const photo = fc.record({ width: side, height: side });

/** The result's photo on a screen 320 points wide. */
const frame = { width: 168, height: 210 };
const whole = { left: 0, top: 0, ...frame };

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

test('up to 24 numbers stay in the frame and never cover each other', () => {
  const outfits = fc.oneof(
    fc.array(box, { maxLength: 24, size: 'max' }),
    box.map((same) => Array(24).fill(same)),
  );
  fc.assert(
    fc.property(outfits, (boxes) => {
      const badges = placeBadges(
        boxes.map((each) => ({ box: each })),
        whole,
        frame,
      );
      expect(badges).toHaveLength(boxes.length);
      return badges.every(
        ({ left, top, width: size }, index) =>
          Math.min(left, top, frame.width - left - size, frame.height - top - size) > -1e-6 &&
          badges
            .slice(index + 1)
            .every(
              (other) =>
                other.left - left > size - 1e-6 ||
                left - other.left > other.width - 1e-6 ||
                other.top - top > size - 1e-6 ||
                top - other.top > other.width - 1e-6,
            ),
      );
    }),
    { seed: 1 },
  );
});

const middle = ({ left, top, width }) => ({
  x: (left + width / 2) / frame.width,
  y: (top + width / 2) / frame.height,
});
const coat = { x: 0.2, y: 0.1, w: 0.6, h: 0.7 };

test('where there is room, a number is a full-size target on its anchor', () => {
  expect(placeBadges([{ box: coat, anchor: { x: 0.25, y: 0.5 } }], whole, frame)).toEqual([
    { left: 20, top: 83, width: 44, height: 44 },
  ]);
});

test("without an anchor, a coat's number keeps off the top inside it", () => {
  const top = { x: 0.35, y: 0.2, w: 0.3, h: 0.4 };
  const [ofCoat, ofTop] = placeBadges([{ box: coat }, { box: top }], whole, frame).map(middle);
  expect([holds(coat, ofCoat), holds(top, ofCoat), holds(top, ofTop)]).toEqual([true, false, true]);
});

test('a piece that is zoomed out of sight has no number', () => {
  const corner = { left: 0, top: 0, width: 8 * frame.width, height: 8 * frame.height };
  expect(placeBadges([{ box: coat }], corner, frame)).toEqual([null]);
});
