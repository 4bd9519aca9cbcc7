import type { about as turkish } from '../tr/about';

export const about: typeof turkish = {
  title: 'About',
  tagline: 'The companion for electric car drivers in\u00a0Türkiye',
  version: 'Version {{version}}',
  creditsTitle: 'Data sources',
  credits: {
    roads: { title: 'Roads and addresses', text: '© OpenStreetMap contributors, ODbL' },
    places: { title: 'Place names', text: 'GeoNames, CC BY 4.0' },
    stations: {
      title: 'Charging stations',
      text: 'The public register of EPDK, the energy regulator',
    },
    terrain: {
      title: 'Terrain',
      text: 'Mapzen Terrain Tiles: SRTM, GMTED2010 (USGS), ETOPO1 (NOAA), EU-DEM (Copernicus)',
    },
    map: { title: 'Map', text: '© Mapbox, ©\u00a0OpenStreetMap' },
    catalogue: {
      title: 'Catalogue',
      text: 'Each make’s Turkish price list, dolubatarya.com, EV\u00a0Türkiye and the motoring press. Each model’s page names its sources.',
    },
    typeApprovals: { title: 'Type approvals', text: 'ASTRA (Switzerland)\nVCA (United Kingdom)' },
    vehicleDatabases: {
      title: 'Vehicle databases',
      text: 'Gaia EVDB, CC BY-SA 4.0\nVeldu Rafbíl (Iceland), MIT\nKilowatt Open EV Data',
    },
    tariffs: {
      title: 'Charging prices',
      text: 'Tariffs published by operators or collected by sarjharitasi.tr. A station’s page shows the date of its tariff.',
    },
  },
  privacyTitle: 'Your personal data',
  privacy: {
    account: {
      title: 'In your account',
      text: 'Our server stores your e-mail address, a one-way hash of your password, your settings, your cars and their photos, your charging and battery records, and your reminders. Other users cannot see them.',
    },
    reports: {
      title: 'Your status reports',
      text: 'They are stored with your account. Others see only the status and its time.',
    },
    location: {
      title: 'Your location',
      text: 'It is sent to the server to plan routes and find nearby stations, and is not saved to your account. The map loads from Mapbox, which sees your IP address and the area that you view.',
    },
    phone: {
      title: 'On this phone',
      text: 'An offline copy of your records, changes waiting to be sent, your recent places and your last trip. Signing out removes your records from the phone.',
    },
    advertising: {
      title: 'Advertising',
      text: 'Ads come from our own server and are the same for everyone. The app uses no ad network or tracker.',
    },
    deletion: {
      title: 'Deleting your account',
      text: 'You can delete your account, with all its data, from the My Car tab. Only the account’s random ID is kept, for 180 days, so that your other phones erase their copies too.',
    },
  },
};
