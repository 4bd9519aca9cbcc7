import { formatShortModelName, formatTrimName } from '../vehicleModel';

it.each([
  ['Inster Dynamic 71 kW', 'Inster Dynamic 71\u00a0kW'],
  ['Torres EVX 73.4 kWh', 'Torres EVX 73.4\u00a0kWh'],
  ['Atto 2 Boost', 'Atto 2 Boost'],
])('formatTrimName joins only a number and its unit in "%s"', (model, expectedName) => {
  expect(formatTrimName({ model })).toBe(expectedName);
});

it.each([
  ['Model Y Long Range AWD', 'Model Y'],
  ['500e', '500e'],
])('formatShortModelName shortens "%s" to "%s"', (model, expectedName) => {
  expect(formatShortModelName({ model })).toBe(expectedName);
});
