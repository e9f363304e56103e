import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WHOLE_PICTURE } from '../Picture.ts';
import { findFigures } from './findFigures.ts';

const SCALE = 4;

/** Capitals are people, small letters pieces, and the cells of one letter share a mark. */
function figuresIn(lines) {
  const [width, height] = [lines[0].length * SCALE, lines.length * SCALE];
  const step = 6 / Math.sqrt(width * height);
  const cells = Array.from({ length: width * height }, (_, cell) => {
    const [column, row] = [cell % width, Math.floor(cell / width)];
    const letter = lines[Math.floor(row / SCALE)][Math.floor(column / SCALE)];
    const roles = [/\./, /[A-Z]/, /[a-z]/].map((role) => (role.test(letter) ? 9 : 0));
    return [...roles, 3, -step * row, -step * column, 3 * letter.charCodeAt(0), 0, 0, 0, 0, 0];
  });
  const layout = { region: WHOLE_PICTURE, width, height, cells: Float32Array.from(cells.flat()) };
  return findFigures(layout).map(({ isPerson, box }) => ({ isPerson, ...box }));
}

test('two people who touch are two figures, the larger first', () => {
  assert.deepEqual(figuresIn(['.BB.', 'ABB.']), [
    { isPerson: true, x: 0.25, y: 0, w: 0.5, h: 1 },
    { isPerson: true, x: 0, y: 0.5, w: 0.25, h: 0.5 },
  ]);
});

test('two shoes that lie apart are one piece', () => {
  assert.deepEqual(figuresIn(['....', 's..s']), [{ isPerson: false, x: 0, y: 0.5, w: 1, h: 0.5 }]);
});

test('bare ground has no figure', () => {
  assert.deepEqual(figuresIn(['..', '..']), []);
});
