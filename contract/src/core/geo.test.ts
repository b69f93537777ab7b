import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellCentre, haversineKm, roundGeo } from './geo';

const position = (maxLat) =>
  fc
    .record({
      lat: fc.double({ min: -maxLat, max: maxLat, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    })
    .map(roundGeo);

test("a cell's centre is a real place nearby, anywhere on the globe", () => {
  fc.assert(
    fc.property(position(90), (place) => {
      const { lat, lng } = cellCentre(place);
      expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
      expect(haversineKm(place, { lat, lng })).toBeLessThan(2);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a cell covers about 2 km by 2 km at every latitude where people live', () => {
  for (const lat of [-54.8, -23.5, 0, 35.7, 41.2, 60.2, 78.2]) {
    const centre = cellCentre({ lat, lng: 10 });
    const around = Array.from({ length: 5 * 41 }, (_, n) =>
      roundGeo({ lat: lat + ((n % 5) - 2) / 100, lng: 10 + (Math.floor(n / 5) - 20) / 100 }),
    );
    const inside = around.filter((place) => haversineKm(cellCentre(place), centre) === 0);
    const squareKm = inside.length * 1.11 ** 2 * Math.cos((lat * Math.PI) / 180);
    expect(squareKm).toBeGreaterThan(3.8);
    expect(squareKm).toBeLessThan(6.2);
  }
});
