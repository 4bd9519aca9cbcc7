import type { Schemas } from '../../src/services/api/types';
import { foldText } from '../../src/utils/foldText';
import type { FakeServer } from './fakeServer';

type Place = Schemas['Place'];

const ANKARA: Place = {
  name: 'Ankara',
  description: 'Ankara',
  kind: 'city',
  lat: 39.92,
  lng: 32.85,
};
const ANTALYA: Place = {
  name: 'Antalya',
  description: 'Antalya',
  kind: 'city',
  lat: 36.89,
  lng: 30.7,
};
const BODRUM: Place = {
  name: 'Bodrum',
  description: 'Muğla',
  kind: 'town',
  lat: 37.03,
  lng: 27.43,
};
const ISTANBUL: Place = {
  name: 'İstanbul',
  description: 'İstanbul',
  kind: 'city',
  lat: 41.01,
  lng: 28.98,
};

export function findPlaces(query: string): Place[] {
  return [ANKARA, ANTALYA, BODRUM, ISTANBUL].filter(({ name }) =>
    foldText(name).startsWith(foldText(query)),
  );
}

export function registerPlaceHandlers(server: FakeServer): void {
  server.handle('get', '/places', ({ query }) => findPlaces(query.get('q') ?? ''));
}
