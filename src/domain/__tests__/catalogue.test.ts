import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import {
  EMPTY_FILTER,
  filterModels,
  listMakes,
  PRICE_BANDS,
  sortModels,
  type CatalogueFilter,
} from '../catalogue';

const MODELS = [
  buildVehicleModel({ make: 'Togg', model: 'T10X', priceTry: 1_500_000, wltpCombinedKm: 300 }),
  buildVehicleModel({ make: 'Škoda', model: 'Elroq', priceTry: 2_400_000, wltpCombinedKm: 600 }),
  buildVehicleModel({ make: 'Kia', model: 'EV3', priceTry: 1_400_000, wltpCombinedKm: 310 }),
  buildVehicleModel({
    make: 'Hyundai',
    model: 'IONIQ 5',
    priceTry: 3_000_000,
    wltpCombinedKm: 500,
  }),
];

function listMatchingMakes(filter: Partial<CatalogueFilter>): string[] {
  return filterModels(MODELS, { ...EMPTY_FILTER, ...filter }).map(({ make }) => make);
}

describe('filterModels', () => {
  it.each([
    ['kia', 'Kia'],
    ['KİA', 'Kia'],
    ['ioniq', 'Hyundai'],
    ['skoda', 'Škoda'],
  ])('finds %j as %s', (query, expectedMake) => {
    expect(listMatchingMakes({ query })).toEqual([expectedMake]);
  });

  it('puts a price on a boundary in the upper band only', () => {
    expect(listMatchingMakes({ priceBand: PRICE_BANDS[0] })).toEqual(['Kia']);
    expect(listMatchingMakes({ priceBand: PRICE_BANDS[1] })).toEqual(['Togg']);
  });

  it('requires every filter to match', () => {
    expect(listMatchingMakes({ make: 'Togg', query: 'ev3' })).toEqual([]);
  });
});

describe('sortModels', () => {
  it.each([
    ['name', ['Hyundai', 'Kia', 'Škoda', 'Togg']],
    ['priceAscending', ['Kia', 'Togg', 'Škoda', 'Hyundai']],
    ['priceDescending', ['Hyundai', 'Škoda', 'Togg', 'Kia']],
    ['range', ['Škoda', 'Hyundai', 'Kia', 'Togg']],
    ['pricePerKm', ['Škoda', 'Kia', 'Togg', 'Hyundai']],
  ] as const)('sorts by %s', (order, expectedMakes) => {
    expect(sortModels(MODELS, order).map(({ make }) => make)).toEqual(expectedMakes);
  });
});

describe('listMakes', () => {
  it('lists each make once, in alphabetical order', () => {
    const models = [buildVehicleModel({ make: 'KIA' }), ...MODELS];

    expect(listMakes(models)).toEqual(['Hyundai', 'Kia', 'Škoda', 'Togg']);
  });
});
