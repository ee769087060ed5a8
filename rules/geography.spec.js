import { bearingBetween, isInPolygon, toRadians, travel } from './geography.js'

test.each([0, 45, 90, 135, -135, -90, -45])(
  'a bearing of %d° is found again 100 km away',
  degrees => {
    const from = { lat: 56.2, lng: 9.5 }

    expect(bearingBetween(from, travel(from, 100_000, toRadians(degrees)))).toBeCloseTo(
      toRadians(degrees),
      1
    )
  }
)

test('a polygon holds its inside, and not its notch or what lies beside it', () => {
  const u = [
    [0, 0],
    [0, 3],
    [3, 3],
    [3, 2],
    [1, 2],
    [1, 1],
    [3, 1],
    [3, 0]
  ].map(([lat, lng]) => ({ lat, lng }))
  const isInside = (lat, lng) => isInPolygon({ lat, lng }, u)

  expect([isInside(0.5, 1.5), isInside(2, 0.5), isInside(1, 0.5)]).toEqual([true, true, true])
  expect([isInside(2, 1.5), isInside(2, -1), isInside(1, 4)]).toEqual([false, false, false])
})
