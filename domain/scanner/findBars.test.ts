import { findBars } from './findBars';

/** Grey paper with a patch of stripes, tilted clockwise, around (300, 100). */
function stripes(degrees) {
  const [width, height, angle] = [400, 400, (degrees * Math.PI) / 180];
  const data = new Uint8ClampedArray(4 * width * height).fill(128);
  for (let y = 60; y < 140; y++) {
    for (let x = 260; x < 340; x++) {
      const grey = 128 + 100 * Math.sin(x * Math.cos(angle) + y * Math.sin(angle));
      data.fill(grey, 4 * (y * width + x), 4 * (y * width + x) + 3);
    }
  }
  return { data, width, height };
}

test.each([0, 20, 45, -35, 80])('finds bars tilted by %d degrees, and the turn back', (tilt) => {
  const { centre, degrees } = findBars(stripes(tilt));
  expect(Math.abs(degrees + tilt)).toBeLessThan(3);
  expect(Math.hypot(400 * centre.x - 300, 400 * centre.y - 100)).toBeLessThan(40);
});

test('a picture too small to search is left as it is', () => {
  const dot = { data: new Uint8ClampedArray(4), width: 1, height: 1 };
  expect(findBars(dot)).toEqual({ centre: { x: 0.5, y: 0.5 }, degrees: 0 });
});
