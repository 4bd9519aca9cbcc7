// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const schemaLimits = { Problem: { status: { minimum: 0 } } } as const;

export const queryLimits = {} as const;
