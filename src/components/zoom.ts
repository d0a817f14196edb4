import { clamp } from 'react-native-reanimated';

type Point = { x: number; y: number };
type Size = { width: number; height: number };

/** A scale about the viewport's centre, followed by a translation. */
type Transform = Point & { scale: number };

export const INITIAL_TRANSFORM: Transform = { x: 0, y: 0, scale: 1 };
export const MAX_SCALE = 6;

/** Adds `offset`, limited so that the content still covers `viewport`. */
export function translateTransform({ x, y, scale }: Transform, offset: Point, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY), scale };
}

/** Multiplies the scale by `factor`. The content at `focalPoint`, in viewport coordinates, does not move. */
export function scaleTransform(
  transform: Transform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const offsetRatio = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * offsetRatio,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * offsetRatio,
  };
  return translateTransform({ x: transform.x, y: transform.y, scale }, offset, viewport);
}
