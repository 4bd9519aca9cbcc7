import { queryLimits } from '../../services/api/limits';
import { DEFAULT_TRIP_OPTIONS, excludeOperator, excludeStation } from '../tripInputs';

const STATION = { stationId: 'A', name: 'Susurluk' };

it('lists a station that is excluded twice once', () => {
  const options = excludeStation(excludeStation(DEFAULT_TRIP_OPTIONS, STATION), STATION);

  expect(options.excludedStations).toEqual([STATION]);
});

it('lists an operator that is excluded twice once', () => {
  const options = excludeOperator(excludeOperator(DEFAULT_TRIP_OPTIONS, 'ZES'), 'ZES');

  expect(options.excludedOperators).toEqual(['ZES']);
});

it('drops the oldest excluded operator over the API’s limit', () => {
  const { maxItems } = queryLimits['/route'].excludeOperator;
  const operators = Array.from({ length: maxItems + 1 }, (_, index) => `Operator ${index}`);

  const options = operators.reduce(excludeOperator, DEFAULT_TRIP_OPTIONS);

  expect(options.excludedOperators).toEqual(operators.slice(1));
});
