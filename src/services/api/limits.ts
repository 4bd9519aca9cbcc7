// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaLimits = {
  BannerInput: {
    bodyEn: { maxLength: 160 },
    bodyTr: { maxLength: 160 },
    linkUrl: { maxLength: 500 },
    titleEn: { maxLength: 60, minLength: 1 },
    titleTr: { maxLength: 60, minLength: 1 },
  },
  Operator: { stationCount: { minimum: 0 } },
  Problem: { status: { minimum: 0 } },
  TariffInput: {
    acTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    dcTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    highPowerDcTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    highPowerThresholdKw: { maximum: 1500, minimum: 1 },
    operator: { maxLength: 150, minLength: 1 },
  },
  VehicleModelInput: {
    accel0to100S: { multipleOf: 0.01, maximum: 40, minimum: 1 },
    batteryKwh: { multipleOf: 0.01, maximum: 300, minimum: 5 },
    dcChargeFromPct: { maximum: 50, minimum: 0 },
    dcChargeMin: { maximum: 240, minimum: 3 },
    dcMaxKw: { maximum: 1500, minimum: 10 },
    make: { maxLength: 60, minLength: 1 },
    model: { maxLength: 100, minLength: 1 },
    priceTry: { maximum: 1000000000, minimum: 1 },
    source: { maxLength: 500 },
    wltpCityKm: { maximum: 2000, minimum: 30 },
    wltpCombinedKm: { maximum: 1500, minimum: 30 },
  },
} as const;

export const queryLimits = {
  '/places': {
    q: { maxLength: 200 },
    lat: { maximum: 90, minimum: -90 },
    lng: { maximum: 180, minimum: -180 },
  },
  '/stations/best': { lat: { maximum: 90, minimum: -90 }, lng: { maximum: 180, minimum: -180 } },
  '/stations/nearby': {
    lat: { maximum: 90, minimum: -90 },
    lng: { maximum: 180, minimum: -180 },
    q: { maxLength: 200 },
  },
} as const;
