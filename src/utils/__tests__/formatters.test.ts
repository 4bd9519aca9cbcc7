import { translators } from '../../i18n/translators';
import { createFormatters, type Formatters } from '../formatters';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');
const turkish = createFormatters('tr', translators.tr.t);
const english = createFormatters('en', translators.en.t);

describe('formatters', () => {
  it.each<[string, string, (formatters: Formatters) => string]>([
    ['₺1.500.000', '₺1,500,000', ({ formatMoney }) => formatMoney(1_500_000)],
    ['₺572,60', '₺572.60', ({ formatMoney }) => formatMoney(572.6)],
    ['-₺40', '-₺40', ({ formatMoney }) => formatMoney(-40)],
    ['₺0', '₺0', ({ formatMoney }) => formatMoney(-0.001)],
    ['12,90\u00a0₺/kWh', '12.90\u00a0₺/kWh', ({ formatPricePerKwh }) => formatPricePerKwh(12.9)],
    ['₺12,00', '₺12.00', ({ formatUnitPrice }) => formatUnitPrice(12)],
    ['54,90\u00a0₺/L', '54.90\u00a0₺/L', ({ formatPricePerLitre }) => formatPricePerLitre(54.9)],
    ['%80', '80%', ({ formatPercent }) => formatPercent(80.2)],
    ['-%5', '-5%', ({ formatPercent }) => formatPercent(-5)],
    ['%98,0', '98.0%', ({ formatPercent }) => formatPercent(98, 1, 1)],
    ['4,2\u00a0km', '4.2\u00a0km', ({ formatDistance }) => formatDistance(4.24)],
    ['1.712\u00a0km', '1,712\u00a0km', ({ formatDistance }) => formatDistance(1712.4)],
    ['26\u00a0dk', '26\u00a0min', ({ formatDuration }) => formatDuration(26)],
    ['4\u00a0sa 35\u00a0dk', '4\u00a0h 35\u00a0min', ({ formatDuration }) => formatDuration(275)],
    ['2\u00a0sa', '2\u00a0h', ({ formatDuration }) => formatDuration(119.7)],
    [
      '10\u00a0Oca\u00a02027',
      '10\u00a0Jan\u00a02027',
      ({ formatDate }) => formatDate('2027-01-10'),
    ],
    [
      '1\u00a0Şub\u00a02027',
      '1\u00a0Feb\u00a02027',
      ({ formatDate }) => formatDate('2027-01-31T21:30:00Z'),
    ],
    ['Şubat 2027', 'February 2027', ({ formatMonth }) => formatMonth('2027-02')],
    ['az önce', 'just now', ({ formatAge }) => formatAge('2027-01-10T12:00:05Z', NOW_MS)],
    ['59 dk önce', '59 min ago', ({ formatAge }) => formatAge('2027-01-10T11:00:01Z', NOW_MS)],
    ['1 sa önce', '1 h ago', ({ formatAge }) => formatAge('2027-01-10T11:00:00Z', NOW_MS)],
    ['2 gün önce', '2 days ago', ({ formatAge }) => formatAge('2027-01-08T11:00:00Z', NOW_MS)],
  ])('give "%s" in Turkish and "%s" in English', (expectedTurkish, expectedEnglish, format) => {
    expect([format(turkish), format(english)]).toEqual([expectedTurkish, expectedEnglish]);
  });
});
