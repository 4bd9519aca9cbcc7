import type { Schemas } from '../../src/services/api/types';
import type { FakeServer } from './fakeServer';

export function buildBanner(overrides: Partial<Schemas['Banner']> = {}): Schemas['Banner'] {
  return {
    id: '5d1c0f0e-8f57-4f5b-b0a6-3f6d1d7c9a11',
    titleTr: 'Şarj harcamanızı takip edin',
    titleEn: 'Track what you spend on charging',
    bodyTr: 'Aylık toplamınızı ve tasarrufunuzu görün.',
    bodyEn: 'See your monthly total and your savings.',
    target: 'log',
    linkUrl: null,
    active: true,
    ...overrides,
  };
}

/** The fake behind `AdSlot`. */
export function registerBannerHandlers(server: FakeServer, banners: Schemas['Banner'][]): void {
  server.handle('get', '/banners', () => banners);
}
