import type { TFunction } from 'i18next';

import { formatTurkeyTime, type Instant } from './dates';
import type { Language } from './language';
import { formatNumberInput } from './numberInput';

const LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MS_PER_MINUTE = 60_000;
const DECIMAL_DISTANCE_LIMIT_KM = 100;
const NO_BREAK_SPACE = '\u00a0';

/** The examples are Turkish. A line never breaks inside a date, or between a number and its unit. */
export interface Formatters {
  /** `1.234,5`: up to `maxDecimals` (default 0) places, and at least `minDecimals`. */
  formatNumber(value: number, maxDecimals?: number, minDecimals?: number): string;
  /** `1234,5`, the initial text of a number field; empty for null. */
  formatNumberInput(value: number | null | undefined): string;
  /** `₺1.500.000` or `₺572,69`: kuruş are shown only when there are any. */
  formatMoney(amountTry: number): string;
  /** `₺12,00`: a price per kWh where the unit is shown elsewhere. */
  formatUnitPrice(priceTry: number): string;
  /** `12,99 ₺/kWh` */
  formatPricePerKwh(priceTry: number): string;
  /** `54,90 ₺/L` */
  formatPricePerLitre(priceTry: number): string;
  /** `%80`, with decimals as in `formatNumber`. */
  formatPercent(percent: number, maxDecimals?: number, minDecimals?: number): string;
  /** `4,2 km` below 100 km, `712 km` above. */
  formatDistance(distanceKm: number): string;
  /** `42,5 kWh` */
  formatEnergy(energyKwh: number, maxDecimals?: number): string;
  /** `180 kW` */
  formatPower(powerKw: number): string;
  /** `130 km/sa` */
  formatSpeed(speedKmh: number): string;
  /** `7,4 sn` */
  formatSeconds(seconds: number): string;
  /** `4 sa 35 dk` */
  formatDuration(durationMin: number): string;
  /** `10 Oca 2027`, from a date or an instant. */
  formatDate(value: Instant): string;
  /** `Ocak 2027`, from a month or a date. */
  formatMonth(month: string): string;
  /** `Oca` */
  formatShortMonth(month: string): string;
  /** `12 dk önce` */
  formatAge(instant: Instant, nowMs: number): string;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, maxDecimals = 0, minDecimals = 0): string {
    const cacheKey = `${minDecimals}:${maxDecimals}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(LOCALES[language], {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
    numberFormats.set(cacheKey, numberFormat);
    const roundsToZero = Math.abs(value) < 0.5 * 10 ** -maxDecimals;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  /** Puts the minus sign before a leading unit symbol, as in `-₺40` and `-%5`. */
  function attachUnit(numberText: string, addUnit: (magnitude: string) => string): string {
    return numberText.startsWith('-') ? `-${addUnit(numberText.slice(1))}` : addUnit(numberText);
  }

  function formatMoney(amountTry: number): string {
    const decimalCount = Math.round(amountTry * 100) % 100 === 0 ? 0 : 2;
    return attachUnit(formatNumber(amountTry, decimalCount, decimalCount), (value) => `₺${value}`);
  }

  function formatDuration(durationMin: number): string {
    const totalMinutes = Math.round(durationMin);
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hoursText = preventLineBreaks(t('common.units.hours', { value: hours }));
    const minutesText = preventLineBreaks(t('common.units.minutes', { value: minutes }));
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatAge(instant: Instant, nowMs: number): string {
    const minutes = Math.floor((nowMs - new Date(instant).getTime()) / MS_PER_MINUTE);
    if (minutes < 1) {
      return t('common.age.now');
    }
    if (minutes < MINUTES_PER_HOUR) {
      return t('common.age.minutes', { count: minutes });
    }
    if (minutes < MINUTES_PER_DAY) {
      return t('common.age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
    }
    return t('common.age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }

  return {
    formatNumber,
    formatMoney,
    formatDuration,
    formatAge,
    formatNumberInput: (value) => formatNumberInput(value, language),
    formatUnitPrice: (priceTry) => `₺${formatNumber(priceTry, 2, 2)}`,
    formatPricePerKwh: (priceTry) => preventLineBreaks(`${formatNumber(priceTry, 2, 2)} ₺/kWh`),
    formatPricePerLitre: (priceTry) => preventLineBreaks(`${formatNumber(priceTry, 2, 2)} ₺/L`),
    formatPercent: (percent, maxDecimals, minDecimals) =>
      attachUnit(formatNumber(percent, maxDecimals, minDecimals), (value) =>
        t('common.units.percent', { value }),
      ),
    formatDistance: (distanceKm) =>
      preventLineBreaks(
        `${formatNumber(distanceKm, distanceKm < DECIMAL_DISTANCE_LIMIT_KM ? 1 : 0)} km`,
      ),
    formatEnergy: (energyKwh, maxDecimals = 1) =>
      preventLineBreaks(`${formatNumber(energyKwh, maxDecimals)} kWh`),
    formatPower: (powerKw) => preventLineBreaks(`${formatNumber(powerKw, 1)} kW`),
    formatSpeed: (speedKmh) =>
      preventLineBreaks(t('common.units.speed', { value: formatNumber(speedKmh) })),
    formatSeconds: (seconds) =>
      preventLineBreaks(t('common.units.seconds', { value: formatNumber(seconds, 1, 1) })),
    formatDate: (value) => preventLineBreaks(formatTurkeyTime(value, 'D MMM YYYY', language)),
    formatMonth: (month) => formatTurkeyTime(month, 'MMMM YYYY', language),
    formatShortMonth: (month) => formatTurkeyTime(month, 'MMM', language),
  };
}
