import { getStateFromPath } from '@react-navigation/native';

import { linking } from '../linking';

function getRoutes(path: string) {
  return getStateFromPath(path, linking.config)?.routes;
}

describe('deep links', () => {
  it('open a stack screen above the tabs', () => {
    expect(getRoutes('/about')?.map(({ name }) => name)).toEqual(['Tabs', 'About']);
  });

  it('decode a station id that contains a slash', () => {
    const path = `/stations/${encodeURIComponent('ŞRJ/1000')}`;

    expect(getRoutes(path)?.at(-1)?.params).toEqual({ stationId: 'ŞRJ/1000' });
  });

  it('read the two ids of a comparison', () => {
    expect(getRoutes('/compare/a,b')?.at(-1)?.params).toEqual({ modelIds: ['a', 'b'] });
  });
});
