/** The logo, on a 100 × 100 grid: a route that ends at a pin holding a bolt. */
export const logo = {
  gradient: ['#14B981', '#066A4A'],
  foreground: '#FFFFFF',
  cornerRadius: 28,
  /** The mark's scale about the centre of its tile. */
  markScale: 0.86,
  /** Filled with the even-odd rule, so that the bolt is a hole. */
  pinPath:
    'M58 14c-13.8 0-24.5 10.5-24.5 23.8 0 14.2 13.6 26.6 21.7 33.4a4.4 4.4 0 0 0 5.6 0c8.1-6.8 21.7-19.2 21.7-33.4C82.5 24.5 71.8 14 58 14Z' +
    'M61.5 23 46.5 42.5h9.5L54 56.5l15.5-20.5h-9.8Z',
  routePath: 'M58 66v2c0 8-5 12-12 12H32a6.5 6.5 0 1 0-13 0 6.5 6.5 0 1 0 13 0',
  routeWidth: 5.5,
} as const;

export const carColors = {
  /** Top and bottom stops of the body's gradient. */
  paints: [
    ['#3FD6A4', '#0A7D58'],
    ['#6DB4F2', '#22599E'],
    ['#FBFCFC', '#AEBBC0'],
    ['#F0766B', '#A8261F'],
    ['#8B99A6', '#3F4B57'],
    ['#EBD5A7', '#AA8749'],
    ['#62CBD6', '#1B7484'],
  ],
  glass: ['#44586A', '#111B24'],
  trim: '#1A2126',
  tyre: '#323A40',
  rim: '#CFD7DB',
  reflection: '#FFFFFF',
  shadow: '#000000',
  headlight: '#F2FBFF',
  taillight: '#FF4D4D',
} as const;
