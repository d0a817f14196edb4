import { INITIAL_TRANSFORM, MAX_SCALE, scaleTransform, translateTransform } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

it('keeps the content at the focal point in place', () => {
  expect(scaleTransform(INITIAL_TRANSFORM, 2, { x: 300, y: 100 }, VIEWPORT)).toEqual({
    x: -100,
    y: 200,
    scale: 2,
  });
});

it('limits the scale', () => {
  expect(scaleTransform(INITIAL_TRANSFORM, 100, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

it('centres the content when it is scaled back', () => {
  const { x, scale } = scaleTransform({ x: 150, y: 0, scale: 2 }, 0.1, CENTER, VIEWPORT);
  expect([Math.abs(x), scale]).toEqual([0, 1]);
});

it('stops a drag at the edges of the content', () => {
  expect(translateTransform({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, VIEWPORT)).toEqual({
    x: 200,
    y: -300,
    scale: 2,
  });
});
