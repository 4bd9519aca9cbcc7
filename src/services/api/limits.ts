// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaLimits = { Problem: { status: { minimum: 0 } } } as const;

export const queryLimits = {
  '/places': {
    q: { maxLength: 200 },
    lat: { maximum: 90, minimum: -90 },
    lng: { maximum: 180, minimum: -180 },
  },
} as const;
