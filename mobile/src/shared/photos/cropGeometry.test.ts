import fc from 'fast-check';
import { CENTRED, reframe, regionOf } from './cropGeometry';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const side = fc.integer({ min: 1, max: 1600 });

test('after any gestures, the region is whole pixels inside the picture, in the shape of the frame', () => {
  const gesture = fc.record({ x: between(-3, 3), y: between(-3, 3), zoom: between(0.1, 10) });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      between(1, 4),
      fc.array(gesture),
      (picture, aspect, gestures) => {
        const framing = gestures.reduce((from, change) => reframe(from, change, picture, aspect), CENTRED);
        const { originX, originY, width, height } = regionOf(framing, picture, aspect);
        expect([originX, originY, width - 1, height - 1].every((n) => Number.isInteger(n) && n >= 0)).toBe(
          true,
        );
        expect(originX + width).toBeLessThanOrEqual(picture.width);
        expect(originY + height).toBeLessThanOrEqual(picture.height);
        expect(Math.abs(width / aspect - height)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 1 },
  );
});

test('dragging the picture to the right keeps its left side, and zooming keeps the middle', () => {
  const picture = { width: 1200, height: 600 };
  const after = (change) => regionOf(reframe(CENTRED, change, picture, 1), picture, 1);
  expect(after({ x: 9 })).toEqual({ originX: 0, originY: 0, width: 600, height: 600 });
  expect(after({ zoom: 2 })).toEqual({ originX: 450, originY: 150, width: 300, height: 300 });
});
