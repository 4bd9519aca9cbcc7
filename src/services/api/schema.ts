// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the database and the routing data are ready */
    get: operations['get_health'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/places': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Suggest up to eight places, larger ones first */
    get: operations['search_places'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /**
     * @description Stable identifier of an error. Clients translate it.
     * @enum {string}
     */
    ErrorCode:
      | 'malformed_request'
      | 'validation_failed'
      | 'unauthorized'
      | 'invalid_credentials'
      | 'invalid_code'
      | 'forbidden'
      | 'not_found'
      | 'route_not_found'
      | 'method_not_allowed'
      | 'conflict'
      | 'record_limit_reached'
      | 'payload_too_large'
      | 'unsupported_media_type'
      | 'invalid_photo'
      | 'rate_limited'
      | 'too_many_attempts'
      | 'report_limit_reached'
      | 'internal_error'
      | 'timeout'
      | 'overloaded'
      | 'service_unavailable'
      | 'mail_unavailable';
    FieldError: {
      code: components['schemas']['FieldErrorCode'];
      /** @description Name of the body property or query parameter. */
      field: string;
      message: string;
    };
    /**
     * @description Stable identifier of an error in one field. Clients translate it.
     * @enum {string}
     */
    FieldErrorCode:
      | 'required'
      | 'invalid_format'
      | 'too_small'
      | 'too_large'
      | 'too_short'
      | 'too_long'
      | 'too_many_decimals'
      | 'future_date'
      | 'not_found'
      | 'duplicate'
      | 'incorrect';
    Health: {
      /** @description Version of the server. */
      version: string;
    };
    /** @description A message from the server on `/events`. */
    LiveEvent:
      | {
          /** Format: date-time */
          reportedAt: string;
          stationId: string;
          /** @enum {string} */
          status: 'free' | 'busy' | 'faulty';
          /** @enum {string} */
          type: 'stationStatus';
        }
      | {
          /** Format: uuid */
          reminderId: string;
          title: string;
          /** @enum {string} */
          type: 'reminderDue';
        }
      | {
          /** @enum {string} */
          type: 'resync';
        }
      | {
          /** @enum {string} */
          type: 'heartbeat';
        };
    Place: {
      /**
       * @description The enclosing areas, smallest first. Empty when unknown.
       * @example Caferağa, Kadıköy, İstanbul
       */
      description: string;
      kind: components['schemas']['PlaceKind'];
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
    };
    /** @enum {string} */
    PlaceKind:
      | 'city'
      | 'province'
      | 'town'
      | 'district'
      | 'airport'
      | 'neighbourhood'
      | 'village'
      | 'street'
      | 'pointOfInterest';
    /** @description An RFC 9457 problem document. */
    Problem: {
      code: components['schemas']['ErrorCode'];
      detail: string;
      errors?: components['schemas']['FieldError'][];
      /** Format: int32 */
      status: number;
      title: string;
      type: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  get_health: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Health'];
        };
      };
      /** @description Problem document */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
  search_places: {
    parameters: {
      query: {
        /**
         * @description Words or word prefixes of a name and, optionally, of its district and province. Case and
         *     diacritics are ignored.
         */
        q: string;
        /** @description With `lng`, orders places of equal rank by their distance from this position. */
        lat?: number;
        lng?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Place'][];
        };
      };
      /** @description Problem document */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/problem+json': components['schemas']['Problem'];
        };
      };
    };
  };
}
