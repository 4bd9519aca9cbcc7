// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaLimits = {
  BannerInput: {
    bodyEn: { maxLength: 160 },
    bodyTr: { maxLength: 160 },
    linkUrl: { maxLength: 500 },
    titleEn: { maxLength: 60, minLength: 1 },
    titleTr: { maxLength: 60, minLength: 1 },
  },
  BatteryHealthEntryInput: {
    odometerKm: { maximum: 2000000, minimum: 0 },
    sohPct: { maximum: 100, minimum: 50 },
  },
  ChargeSessionInput: {
    amountTry: { multipleOf: 0.01, maximum: 100000, minimum: 0 },
    kwh: { multipleOf: 0.001, maximum: 200, exclusiveMinimum: 0 },
    odometerKm: { maximum: 2000000, minimum: 0 },
    stationId: { maxLength: 200 },
    stationName: { maxLength: 300 },
  },
  CodeRequestInput: { email: { maxLength: 254 } },
  CodeVerificationInput: { code: { maxLength: 6, minLength: 6 }, email: { maxLength: 254 } },
  Operator: { stationCount: { minimum: 0 } },
  PasswordChangeInput: {
    currentPassword: { maxLength: 128 },
    password: { maxLength: 128, minLength: 8 },
  },
  PasswordSignInInput: { email: { maxLength: 254 }, password: { maxLength: 128, minLength: 8 } },
  Problem: { status: { minimum: 0 } },
  ReminderInput: {
    calendarEventId: { maxLength: 300 },
    dueKm: { maximum: 2000000, minimum: 0 },
    note: { maxLength: 1000 },
    repeatKm: { maximum: 500000, minimum: 1 },
    repeatMonths: { maximum: 120, minimum: 1 },
    title: { maxLength: 100, minLength: 1 },
  },
  Settings: {
    arrivalReservePct: { default: 10, maximum: 50, minimum: 0 },
    chargeToPct: { default: 80, maximum: 100, minimum: 50 },
    petrolLPer100Km: { default: 7, maximum: 30, minimum: 1 },
    petrolPriceTryPerL: { maximum: 1000, minimum: 0.01 },
    rangeFactor: { default: 0.85, maximum: 1, minimum: 0.5 },
  },
  TariffInput: {
    acTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    dcTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    highPowerDcTryPerKwh: { multipleOf: 0.01, maximum: 200, minimum: 0 },
    highPowerThresholdKw: { maximum: 1500, minimum: 1 },
    operator: { maxLength: 150, minLength: 1 },
  },
  VehicleInput: { nickname: { maxLength: 60 } },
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
