import { getCyclicItem } from '../../scripts/arrays';
import type { SamplePlace, SampleRoad, SampleSource } from './source';

interface EpdkSocket {
  soketTipi: string;
  soketTuru: string;
  soketGucu: string;
}

interface EpdkStation {
  sarjIstasyonuNo: string;
  sarjIstasyonuAdi: string;
  marka: string;
  adres: string;
  enlem: number;
  boylam: number;
  hizmetSekli: 'HALKA_ACIK';
  soketler: EpdkSocket[];
}

/** Operators in `server/data/tariffs.csv` with both an AC and a DC price. */
const PRICED_OPERATORS = [
  'ZES',
  'Trugo',
  'Eşarj',
  'Wat Mobilite',
  'Otopriz',
  'Voltrun',
  'Astorşarj',
  'Ovolt',
  'Oncharge',
  'Beefull',
  'Otojet',
];
const UNPRICED_OPERATOR = 'Örnek Şarj';

const DC_POWERS_KW = [180, 120, 60, 180, 300, 90, 150];
const AC_POWERS_KW = [22, 22, 11];

/** The first stations of a place have a tariff and both kinds of socket, to fill a best three. */
const PRICED_MIXED_STATION_COUNT = 3;

const FIRST_STATION_OFFSET_KM = 0.4;
const STATION_SPACING_KM = 0.5;
const KM_PER_DEGREE = 111.2;

function listAdjacentPlaces(place: SamplePlace, roads: SampleRoad[]): SamplePlace[] {
  const adjacentPlaces = roads.flatMap(({ places }) =>
    places.filter((_, index) => places[index - 1] === place || places[index + 1] === place),
  );
  if (adjacentPlaces.length === 0) {
    throw new Error(`${place.name} has stationCount ${place.stationCount}, but is on no road`);
  }
  return [...new Set(adjacentPlaces)];
}

/** The point `offsetKm` along the road from `origin` to `target`, at most at `target`. */
function interpolateCoordinate(
  origin: SamplePlace,
  target: SamplePlace,
  offsetKm: number,
): Pick<SamplePlace, 'lat' | 'lng'> {
  const latDelta = target.lat - origin.lat;
  const lngDelta = target.lng - origin.lng;
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);
  const lengthKm = Math.hypot(latDelta, lngDelta * lngScale) * KM_PER_DEGREE;
  const fraction = Math.min(offsetKm / lengthKm, 1);
  return {
    lat: Number((origin.lat + latDelta * fraction).toFixed(5)),
    lng: Number((origin.lng + lngDelta * fraction).toFixed(5)),
  };
}

function createSockets(stationIndex: number, hasDc: boolean): EpdkSocket[] {
  const acPowerKw = getCyclicItem(AC_POWERS_KW, stationIndex);
  const dcPowerKw = getCyclicItem(DC_POWERS_KW, stationIndex);
  const acSocket = { soketTipi: 'AC', soketTuru: 'AC_TYPE2', soketGucu: String(acPowerKw) };
  const dcSocket = { soketTipi: 'DC', soketTuru: 'DC_CCS', soketGucu: String(dcPowerKw) };
  return hasDc ? [dcSocket, dcSocket, acSocket] : [acSocket, acSocket];
}

function formatAddress(place: SamplePlace): string {
  const district = place.kind === 'city' ? 'Merkez' : place.district || place.name;
  return `Örnek Caddesi ${district} / ${place.province.toLocaleUpperCase('tr')}`;
}

/**
 * Creates each place's stations on the roads that leave it, in the format of EPDK's register.
 * A place's fourth station is AC only, and its fifth has an operator without a tariff.
 */
export function createStations({ places, roads }: SampleSource): EpdkStation[] {
  const sites = places.flatMap((place) =>
    Array.from({ length: place.stationCount }, (_, siteIndex) => ({ place, siteIndex })),
  );
  return sites.map(({ place, siteIndex }, stationIndex) => {
    const { lat, lng } = interpolateCoordinate(
      place,
      getCyclicItem(listAdjacentPlaces(place, roads), siteIndex),
      FIRST_STATION_OFFSET_KM + siteIndex * STATION_SPACING_KM,
    );
    const hasTariff = siteIndex <= PRICED_MIXED_STATION_COUNT;
    const nameSuffix = place.stationCount > 1 ? ` ${siteIndex + 1}` : '';
    return {
      sarjIstasyonuNo: `ÖRNEK/${stationIndex + 1}`,
      sarjIstasyonuAdi: `${place.name} Örnek İstasyonu${nameSuffix}`,
      marka: hasTariff ? getCyclicItem(PRICED_OPERATORS, stationIndex) : UNPRICED_OPERATOR,
      adres: formatAddress(place),
      enlem: lat,
      boylam: lng,
      hizmetSekli: 'HALKA_ACIK',
      soketler: createSockets(stationIndex, siteIndex !== PRICED_MIXED_STATION_COUNT),
    };
  });
}
