import type { settings as turkish } from '../tr/settings';

export const settings: typeof turkish = {
  title: 'Settings',
  drivingTitle: 'Driving settings',
  guestTitle: 'Sign in to see your settings',
  saved: 'Settings saved',
  language: 'Language',
  theme: 'Appearance',
  themes: { system: 'System default', light: 'Light', dark: 'Dark' },
  about: 'About Elektrota',
  trip: {
    title: 'Route planning',
    hint: 'Charging stops are planned with these values.',
    summary: 'Range factor\u00a0{{factor}}\nReserve\u00a0{{reserve}}, target\u00a0{{target}}',
    rangeFactor: 'Range factor',
    rangeFactorHint: 'The share of the WLTP range that plans rely on.',
    vehicleRangeHint: 'Your primary car’s estimated range is {{usable}} (WLTP:\u00a0{{wltp}}).',
    reserve: 'Arrival reserve',
    reserveHint: 'Minimum charge at each stop and at the destination.',
    target: 'Charge target',
    targetHint: 'You charge to this level at each stop. Charging slows as the battery fills.',
    targetBelowReserve: 'The charge target must be above the arrival reserve.',
  },
  petrol: {
    title: 'Petrol comparison',
    hint: 'Your savings are calculated with these values.',
    noPrice: 'No price yet',
    price: 'Petrol price',
    consumption: 'Petrol use',
  },
};
