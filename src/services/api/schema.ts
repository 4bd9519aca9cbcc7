// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/banners': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the active banners, latest edit first; an editor also receives the inactive ones */
    get: operations['list_banners'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/banners/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace a banner */
    put: operations['put_banner'];
    post?: never;
    /** Delete a banner */
    delete: operations['delete_banner'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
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
  '/operators': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List operators with a station or a tariff: those without a tariff first, then the oldest prices */
    get: operations['list_operators'];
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
  '/stations/best': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Rank the stations within 25 km by distance and price */
    get: operations['list_best_stations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stations/nearby': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the 20 nearest stations: those within 25 km, or those that match `q` at any distance */
    get: operations['list_nearby_stations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stations/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a station, also a deactivated one */
    get: operations['get_station'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stations/{id}/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Report a station's status, replacing the driver's own report of the last 10 minutes */
    post: operations['create_status_report'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tariffs': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List tariffs, by operator */
    get: operations['list_tariffs'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/tariffs/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace an operator's tariff */
    put: operations['put_tariff'];
    post?: never;
    /** Delete a tariff */
    delete: operations['delete_tariff'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vehicle-models': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the active models, by make and model */
    get: operations['list_vehicle_models'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vehicle-models/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create, replace or restore a model */
    put: operations['put_vehicle_model'];
    post?: never;
    /** Remove a model from the catalogue; drivers who own it keep it */
    delete: operations['delete_vehicle_model'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    Banner: {
      active: boolean;
      bodyEn: string;
      bodyTr: string;
      /** Format: uuid */
      id: string;
      linkUrl: string | null;
      target: components['schemas']['BannerTarget'] | null;
      titleEn: string;
      titleTr: string;
    };
    BannerInput: {
      active: boolean;
      bodyEn: string;
      bodyTr: string;
      /** @description An `https` URL. */
      linkUrl?: string | null;
      target?: components['schemas']['BannerTarget'] | null;
      titleEn: string;
      titleTr: string;
    };
    /**
     * @description The tab that a banner opens.
     * @enum {string}
     */
    BannerTarget: 'catalogue' | 'route' | 'stations' | 'log' | 'myCar';
    BestStations: {
      /** @description At most three, by score. */
      rankedStations: components['schemas']['StationSummary'][];
      /**
       * Format: date-time
       * @description The date of the oldest listed station record; null when both lists are empty.
       */
      stationDataUpdatedAt: string | null;
      /** @description At most ten without a price of the requested kind, by distance. */
      unpricedStations: components['schemas']['StationSummary'][];
    };
    /** @enum {string} */
    BodyType: 'hatchback' | 'sedan' | 'suv' | 'van';
    /** @description One socket. */
    Connector: {
      isDc: boolean;
      /** Format: double */
      powerKw: number;
      type: components['schemas']['ConnectorType'];
    };
    /** @enum {string} */
    ConnectorType: 'CCS' | 'CHAdeMO' | 'Type2' | 'Other';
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
          status: components['schemas']['ReportedStatus'];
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
    Operator: {
      operator: string;
      stationCount: number;
      /** Format: uuid */
      tariffId: string | null;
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
    /** @enum {string} */
    ReportedStatus: 'free' | 'busy' | 'faulty';
    StationDetail: components['schemas']['StationView'] & {
      /** @description False once the station's source no longer lists it. */
      active: boolean;
      /**
       * Format: date-time
       * @description The date of the source data.
       */
      cachedAt: string;
      /** @description One item per socket. */
      connectors: components['schemas']['Connector'][];
      /** @description The last five, latest first. */
      reports: components['schemas']['StatusReport'][];
      tariff: components['schemas']['Tariff'] | null;
    };
    /**
     * @description The latest report younger than 60 minutes, or `unknown`.
     * @enum {string}
     */
    StationStatus: 'free' | 'busy' | 'faulty' | 'unknown';
    StationSummary: components['schemas']['StationView'] & {
      /**
       * Format: double
       * @description Great-circle distance from the requested position.
       */
      distanceKm: number;
      /**
       * Format: double
       * @description From 0 to 1, lowest first; null outside `rankedStations`.
       */
      score: number | null;
    };
    /** @description The fields that station lists and details share. */
    StationView: {
      /**
       * Format: double
       * @description Null without an AC connector or an AC price.
       */
      acTryPerKwh: number | null;
      address: string;
      /**
       * Format: double
       * @description The price at the most powerful DC connector; null without one or without a DC price.
       */
      dcTryPerKwh: number | null;
      id: string;
      /** @description The name suggests a housing estate, where access may be restricted. */
      isResidential: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      /** Format: double */
      maxAcPowerKw: number | null;
      /** Format: double */
      maxDcPowerKw: number | null;
      name: string;
      operator: string;
      status: components['schemas']['StationStatus'];
      /**
       * Format: date-time
       * @description Null when `status` is `unknown`.
       */
      statusReportedAt: string | null;
    };
    /** @description A driver's observation. It never identifies the driver. */
    StatusReport: {
      /** Format: date-time */
      createdAt: string;
      /** Format: uuid */
      id: string;
      status: components['schemas']['ReportedStatus'];
    };
    StatusReportInput: {
      status: components['schemas']['ReportedStatus'];
    };
    /** @description An operator's prices, including VAT. */
    Tariff: {
      /** Format: double */
      acTryPerKwh: number | null;
      /** Format: double */
      dcTryPerKwh: number | null;
      /**
       * Format: double
       * @description The DC price from `highPowerThresholdKw` upward.
       */
      highPowerDcTryPerKwh: number | null;
      /** Format: int32 */
      highPowerThresholdKw: number | null;
      /** Format: uuid */
      id: string;
      operator: string;
      /** Format: date-time */
      updatedAt: string;
    };
    /** @description Needs an AC or a DC price. The two high-power fields need each other and a DC price. */
    TariffInput: {
      /** Format: double */
      acTryPerKwh?: number | null;
      /** Format: double */
      dcTryPerKwh?: number | null;
      /** Format: double */
      highPowerDcTryPerKwh?: number | null;
      /** Format: int32 */
      highPowerThresholdKw?: number | null;
      operator: string;
    };
    /** @description A model on sale in Türkiye. A figure without a source is null. */
    VehicleModel: {
      /** Format: double */
      accel0to100S: number | null;
      /** @description False for a deleted model, which only its owners still see. */
      active: boolean;
      /** Format: double */
      batteryKwh: number;
      bodyType: components['schemas']['BodyType'] | null;
      /** Format: int32 */
      dcChargeFromPct: number;
      /**
       * Format: int32
       * @description Minutes from `dcChargeFromPct` to 80 %.
       */
      dcChargeMin: number | null;
      /** Format: int32 */
      dcMaxKw: number | null;
      /** Format: uuid */
      id: string;
      make: string;
      model: string;
      /** Format: date */
      priceDate: string;
      /** Format: int32 */
      priceTry: number;
      source: string;
      /** Format: int32 */
      wltpCityKm: number | null;
      /** Format: int32 */
      wltpCombinedKm: number;
    };
    VehicleModelInput: {
      /** Format: double */
      accel0to100S?: number | null;
      /** Format: double */
      batteryKwh: number;
      bodyType?: components['schemas']['BodyType'] | null;
      /**
       * Format: int32
       * @description Start of the published charging window; 10 when omitted.
       */
      dcChargeFromPct?: number | null;
      /** Format: int32 */
      dcChargeMin?: number | null;
      /** Format: int32 */
      dcMaxKw?: number | null;
      make: string;
      model: string;
      /** Format: date */
      priceDate: string;
      /** Format: int32 */
      priceTry: number;
      source?: string | null;
      /** Format: int32 */
      wltpCityKm?: number | null;
      /** Format: int32 */
      wltpCombinedKm: number;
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
  list_banners: {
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
          'application/json': components['schemas']['Banner'][];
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
  put_banner: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BannerInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Banner'];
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
  delete_banner: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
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
  list_operators: {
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
          'application/json': components['schemas']['Operator'][];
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
  list_best_stations: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        /** @description The connector that a station needs, and the price that is scored. */
        kind: 'AC' | 'DC';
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
          'application/json': components['schemas']['BestStations'];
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
  list_nearby_stations: {
    parameters: {
      query: {
        lat: number;
        lng: number;
        /** @description Words that the name, operator or address must contain, ignoring case and diacritics. */
        q?: string | null;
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
          'application/json': components['schemas']['StationSummary'][];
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
  get_station: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StationDetail'];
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
  create_status_report: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StatusReportInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StationDetail'];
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
  list_tariffs: {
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
          'application/json': components['schemas']['Tariff'][];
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
  put_tariff: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TariffInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Tariff'];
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
  delete_tariff: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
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
  list_vehicle_models: {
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
          'application/json': components['schemas']['VehicleModel'][];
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
  put_vehicle_model: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VehicleModelInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VehicleModel'];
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
  delete_vehicle_model: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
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
