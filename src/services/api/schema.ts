// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
  '/auth/code/request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send a six-digit code, which replaces any earlier one */
    post: operations['request_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Sign in with a code, creating the account on first use
     * @description The first code sign-in proves ownership of the address. Unless the request carries the
     *     account's own token, it clears any earlier password and revokes earlier tokens.
     */
    post: operations['verify_code'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Sign in with a password, creating the account on first use */
    post: operations['sign_in_with_password'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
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
  '/battery-health-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the driver's battery health entries, by odometer reading */
    get: operations['list_battery_health_entries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/battery-health-entries/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace a battery health entry */
    put: operations['put_battery_health_entry'];
    post?: never;
    /** Delete a battery health entry */
    delete: operations['delete_battery_health_entry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/charge-sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the driver's charge sessions, newest first */
    get: operations['list_charge_sessions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/charge-sessions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace a charge session */
    put: operations['put_charge_session'];
    post?: never;
    /** Delete a charge session */
    delete: operations['delete_charge_session'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/events': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Open a WebSocket that carries `LiveEvent` and `ClientMessage` as JSON text
     * @description Personal events need a token, in the `Authorization` header or in an `authenticate` message.
     */
    get: operations['open_event_socket'];
    put?: never;
    post?: never;
    delete?: never;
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
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the account */
    get: operations['get_account'];
    put?: never;
    post?: never;
    /** Delete the account and all of its data */
    delete: operations['delete_account'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set a new password, and replace every token of the account with the one returned */
    put: operations['set_password'];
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
  '/reminders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the driver's reminders, by due date */
    get: operations['list_reminders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/reminders/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace a reminder */
    put: operations['put_reminder'];
    post?: never;
    /** Delete a reminder */
    delete: operations['delete_reminder'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/route': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Plans a trip with its charging stops.
     * @description Answers 404 `route_not_found` if an endpoint is more than 15 km from a road.
     */
    get: operations['plan_route'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/route/range': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /**
     * Estimates a model's range on a level motorway.
     * @description With `speedKmh` or `temperatureC`, it is the lower of the physical model's and the flat factor's.
     */
    get: operations['estimate_route_range'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/settings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the settings */
    get: operations['get_settings'];
    /** Update the settings; an omitted property keeps its stored value */
    put: operations['put_settings'];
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
  '/vehicles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the driver's vehicles, oldest first */
    get: operations['list_vehicles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vehicles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Create or replace a vehicle */
    put: operations['put_vehicle'];
    post?: never;
    /** Delete a vehicle with its photo, sessions, battery health entries and reminders */
    delete: operations['delete_vehicle'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/vehicles/{id}/photo': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get a vehicle's photo */
    get: operations['get_photo'];
    put?: never;
    /** Replace a vehicle's photo; EXIF and other metadata are discarded */
    post: operations['upload_photo'];
    /** Delete a vehicle's photo */
    delete: operations['delete_photo'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description Where to go if a stop is out of order. */
    BackupStation: {
      /**
       * Format: double
       * @description By road from the stop.
       */
      distanceKm: number;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
      operator: string;
      /** Format: double */
      powerKw: number;
      stationId: string;
    };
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
    BatteryHealthEntry: {
      /** Format: date */
      date: string;
      /** Format: uuid */
      id: string;
      /** Format: int32 */
      odometerKm: number;
      /** Format: double */
      sohPct: number;
      /** Format: uuid */
      vehicleId: string;
    };
    BatteryHealthEntryInput: {
      /**
       * Format: date
       * @description Not after the current date in Türkiye.
       */
      date: string;
      /** Format: int32 */
      odometerKm: number;
      /** Format: double */
      sohPct: number;
      /** Format: uuid */
      vehicleId: string;
    };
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
    ChargeSession: {
      /** Format: double */
      amountTry: number;
      /** Format: date */
      date: string;
      /** Format: uuid */
      id: string;
      kind: components['schemas']['SessionKind'];
      /** Format: double */
      kwh: number;
      /** Format: int32 */
      odometerKm: number | null;
      stationId: string | null;
      stationName: string;
      /** Format: uuid */
      vehicleId: string;
    };
    ChargeSessionInput: {
      /** Format: double */
      amountTry: number;
      /**
       * Format: date
       * @description Not after the current date in Türkiye.
       */
      date: string;
      kind: components['schemas']['SessionKind'];
      /** Format: double */
      kwh: number;
      /** Format: int32 */
      odometerKm?: number | null;
      stationId?: string | null;
      /** @description Kept as given, so the session outlives the station. */
      stationName?: string;
      /** Format: uuid */
      vehicleId: string;
    };
    /** @description A message from the client on `/events`. */
    ClientMessage: {
      token: string;
      /** @enum {string} */
      type: 'authenticate';
    };
    CodeRequestInput: {
      email: string;
      language?: components['schemas']['Language'] | null;
    };
    CodeVerificationInput: {
      code: string;
      email: string;
      language?: components['schemas']['Language'] | null;
    };
    /** @description One socket. */
    Connector: {
      isDc: boolean;
      /** Format: double */
      powerKw: number;
      type: components['schemas']['ConnectorType'];
    };
    /** @enum {string} */
    ConnectorType: 'CCS' | 'CHAdeMO' | 'Type2' | 'Other';
    /** @description The usable DC station nearest by road from the destination. */
    DestinationCharger: {
      /** Format: double */
      distanceKm: number;
      /** @description Whether `arrivePct` covers the drive to it with 2 % to spare. */
      isReachable: boolean;
      name: string;
      stationId: string;
    };
    /**
     * @description Stable identifier of an error. Clients translate it.
     * @enum {string}
     */
    ErrorCode:
      | 'malformed_request'
      | 'validation_failed'
      | 'unauthorized'
      | 'account_deleted'
      | 'invalid_credentials'
      | 'invalid_code'
      | 'forbidden'
      | 'not_found'
      | 'route_not_found'
      | 'method_not_allowed'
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
    FaultyStation: {
      name: string;
      stationId: string;
    };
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
    /** @enum {string} */
    Language: 'tr' | 'en';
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
    /** @description The usable DC station nearest by road from the origin. */
    NearestCharger: {
      /** Format: double */
      distanceKm: number;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
      stationId: string;
    };
    Operator: {
      operator: string;
      stationCount: number;
      /** Format: uuid */
      tariffId: string | null;
    };
    PasswordChangeInput: {
      /** @description Required if the account has a password, except within 15 minutes of a code sign-in. */
      currentPassword?: string | null;
      password: string;
    };
    PasswordSignInInput: {
      email: string;
      language?: components['schemas']['Language'] | null;
      password: string;
    };
    PhotoInput: {
      /**
       * Format: binary
       * @description A JPEG of at most 2 MB and 1600 pixels on each side.
       */
      photo: string;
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
    Reminder: {
      calendarEventId: string | null;
      /** Format: date */
      dueDate: string | null;
      /** Format: int32 */
      dueKm: number | null;
      /** Format: uuid */
      id: string;
      note: string;
      /** Format: int32 */
      repeatKm: number | null;
      /** Format: int32 */
      repeatMonths: number | null;
      state: components['schemas']['ReminderState'];
      title: string;
      /** Format: uuid */
      vehicleId: string;
    };
    ReminderInput: {
      /** @description Meaningful only on the phone that created the event. */
      calendarEventId?: string | null;
      /** Format: date */
      dueDate?: string | null;
      /** Format: int32 */
      dueKm?: number | null;
      note?: string;
      /** Format: int32 */
      repeatKm?: number | null;
      /** Format: int32 */
      repeatMonths?: number | null;
      state?: components['schemas']['ReminderState'];
      title: string;
      /** Format: uuid */
      vehicleId: string;
    };
    /** @enum {string} */
    ReminderState: 'open' | 'done';
    /** @enum {string} */
    ReportedStatus: 'free' | 'busy' | 'faulty';
    /** @description The figures behind the plan's consumption. */
    RouteAssumption: {
      /** @description False if the routing data has no terrain, so that hills are not counted. */
      hasElevation: boolean;
      /** Format: double */
      rangeFactor: number;
      /**
       * Format: double
       * @description Null, like `temperatureC`, when the plan uses the flat range factor.
       */
      speedKmh: number | null;
      /** Format: double */
      temperatureC: number | null;
      /**
       * Format: double
       * @description `wltpCombinedKm × rangeFactor`; with conditions, the range on a level motorway if lower.
       */
      usableRangeKm: number;
      /** Format: int32 */
      wltpCombinedKm: number;
    };
    /**
     * @description Planning with these values and the same `month` keeps the reserve on every reachable leg under
     *     the conditions of `expectedLowestPct`.
     */
    RouteConditions: {
      /** Format: double */
      speedKmh: number;
      /** Format: double */
      temperatureC: number;
    };
    RouteLeg: {
      /** @description On an unreachable leg, the stations that were passed over because they are reported faulty. */
      faultyStations: components['schemas']['FaultyStation'][];
      /** Format: double */
      fromKm: number;
      /** @description False if the charge falls below the reserve anywhere on the leg. */
      isReachable: boolean;
      /** Format: double */
      toKm: number;
    };
    /**
     * @description `standard` stops at the furthest reachable station and charges to `chargeToPct`. `fastest`
     *     minimises total time. `cheapest` seeks the lowest cost within 15 % of the fastest time.
     * @enum {string}
     */
    RouteMode: 'standard' | 'fastest' | 'cheapest';
    /** @description A trip with its charging stops. Percentages are of the battery's capacity. */
    RoutePlan: {
      /**
       * Format: double
       * @description Charge at the destination; 0 if the battery runs out first.
       */
      arrivePct: number;
      assumption: components['schemas']['RouteAssumption'];
      /** Format: double */
      chargeDurationMin: number;
      /**
       * Format: double
       * @description Charging at the stops, without tolls. Null if a stop has no tariff.
       */
      costTry: number | null;
      destinationCharger: components['schemas']['DestinationCharger'] | null;
      /** Format: double */
      destinationGapKm: number;
      /** Format: double */
      distanceKm: number;
      /**
       * Format: double
       * @description Driving only.
       */
      durationMin: number;
      /**
       * Format: double
       * @description The energy that the whole trip uses, including the starting charge.
       */
      energyKwh: number;
      expectedConditions: components['schemas']['RouteConditions'];
      /**
       * Format: double
       * @description The lowest charge when this plan is driven at each road's usual speed, over its hills, at
       *     the month's normal temperature. Negative if the battery would run out.
       */
      expectedLowestPct: number;
      /** @description `legs[n]` ends at `stops[n]`, and the last leg at the destination. */
      legs: components['schemas']['RouteLeg'][];
      mode: components['schemas']['RouteMode'];
      nearestCharger: components['schemas']['NearestCharger'] | null;
      /**
       * Format: double
       * @description Straight distance between the origin and the road; part of `distanceKm`.
       */
      originGapKm: number;
      /** @description Google's encoding at precision 5. It passes through the endpoints and the stops. */
      polyline: string;
      /** @description About 100 points, with two at each stop: on arrival and on departure. */
      profile: components['schemas']['RouteProfilePoint'][];
      stops: components['schemas']['RouteStop'][];
      /**
       * Format: double
       * @description Driving, charging and five minutes of overhead at each stop.
       */
      totalDurationMin: number;
    };
    RouteProfilePoint: {
      /** Format: double */
      atKm: number;
      /**
       * Format: double
       * @description At least 0.
       */
      chargePct: number;
      /**
       * Format: double
       * @description Null without terrain data.
       */
      elevationM: number | null;
    };
    RouteRange: {
      /**
       * Format: double
       * @description From 100 to 0 %.
       */
      rangeKm: number;
    };
    RouteStop: {
      /** Format: double */
      arrivePct: number;
      /** Format: double */
      atKm: number;
      backup: components['schemas']['BackupStation'] | null;
      /** Format: double */
      chargeDurationMin: number;
      /** Format: int32 */
      chargeToPct: number;
      /** Format: double */
      costTry: number | null;
      /**
       * Format: double
       * @description The energy added to the battery.
       */
      energyKwh: number;
      /** @description Access may be restricted. */
      isResidential: boolean;
      /** Format: double */
      lat: number;
      /** Format: double */
      lng: number;
      name: string;
      operator: string;
      /**
       * Format: double
       * @description The most powerful CCS connector.
       */
      powerKw: number;
      /** Format: double */
      priceTryPerKwh: number | null;
      /** @description The number of CCS connectors. */
      socketCount: number;
      stationId: string;
    };
    /** @enum {string} */
    SessionKind: 'AC' | 'DC';
    Settings: {
      /**
       * Format: int32
       * @default 10
       */
      arrivalReservePct: number;
      /**
       * Format: int32
       * @description Above `arrivalReservePct`.
       * @default 80
       */
      chargeToPct: number;
      language: components['schemas']['Language'];
      /**
       * Format: double
       * @default 7
       */
      petrolLPer100Km: number;
      /** Format: double */
      petrolPriceTryPerL: number | null;
      /**
       * Format: double
       * @default 0.85
       */
      rangeFactor: number;
    };
    SettingsInput: {
      /**
       * Format: int32
       * @default 10
       */
      arrivalReservePct?: number;
      /**
       * Format: int32
       * @description Above `arrivalReservePct`.
       * @default 80
       */
      chargeToPct?: number;
      language?: components['schemas']['Language'];
      /**
       * Format: double
       * @default 7
       */
      petrolLPer100Km?: number;
      /** Format: double */
      petrolPriceTryPerL?: number | null;
      /**
       * Format: double
       * @default 0.85
       */
      rangeFactor?: number;
    };
    SignInResponse: {
      /** @description True if this request created the account. */
      isNewAccount: boolean;
      /** @description Bearer token for the `Authorization` header. */
      token: string;
      user: components['schemas']['User'];
    };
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
    UploadedPhoto: {
      photoUrl: string;
    };
    User: {
      /** Format: date-time */
      createdAt: string;
      email: string;
      hasPassword: boolean;
      /** Format: uuid */
      id: string;
      isEditor: boolean;
      /** @description True after the first code sign-in. Reminders are mailed only to verified addresses. */
      isEmailVerified: boolean;
    };
    Vehicle: {
      /** Format: uuid */
      id: string;
      isPrimary: boolean;
      /** @description Present also when the model has left the catalogue. */
      model: components['schemas']['VehicleModel'];
      /** Format: uuid */
      modelId: string;
      nickname: string;
      /** @description Relative URL that changes with each upload and needs the bearer token. */
      photoUrl: string | null;
    };
    VehicleInput: {
      /**
       * @description True makes this the primary vehicle; when omitted, the stored value is kept. If no vehicle
       *     is primary, the oldest becomes so.
       */
      isPrimary?: boolean;
      /** Format: uuid */
      modelId: string;
      nickname?: string;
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
      /** @description False keeps the model out of the catalogue; true when omitted. */
      active?: boolean;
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
  request_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeRequestInput'];
      };
    };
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
  verify_code: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CodeVerificationInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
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
  sign_in_with_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordSignInInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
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
  list_battery_health_entries: {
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
          'application/json': components['schemas']['BatteryHealthEntry'][];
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
  put_battery_health_entry: {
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
        'application/json': components['schemas']['BatteryHealthEntryInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BatteryHealthEntry'];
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
  delete_battery_health_entry: {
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
  list_charge_sessions: {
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
          'application/json': components['schemas']['ChargeSession'][];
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
  put_charge_session: {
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
        'application/json': components['schemas']['ChargeSessionInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChargeSession'];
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
  delete_charge_session: {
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
  open_event_socket: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      101: {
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
  get_account: {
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
          'application/json': components['schemas']['User'];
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
  delete_account: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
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
  set_password: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChangeInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInResponse'];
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
  list_reminders: {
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
          'application/json': components['schemas']['Reminder'][];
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
  put_reminder: {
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
        'application/json': components['schemas']['ReminderInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Reminder'];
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
  delete_reminder: {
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
  plan_route: {
    parameters: {
      query: {
        /**
         * @description `lat,lng`
         * @example 41.0082,28.9784
         */
        from: string;
        /**
         * @description `lat,lng`
         * @example 37.0344,27.4305
         */
        to: string;
        modelId: string;
        startPct: number;
        mode?: 'standard' | 'fastest' | 'cheapest';
        rangeFactor?: number;
        arrivalReservePct?: number;
        /** @description Must be above `arrivalReservePct`. */
        chargeToPct?: number;
        /** @description A higher charge to arrive with. The plan comes as close as the stations allow. */
        destinationPct?: number;
        /** @description Motorway cruising speed. Switches on the physical model; 120 if only `temperatureC` is given. */
        speedKmh?: number;
        /** @description Switches on the physical model; 20 if only `speedKmh` is given. */
        temperatureC?: number;
        /** @description The month of `expectedLowestPct`; defaults to the current one in Türkiye. */
        month?: number;
        /** @description The least power of a stop. */
        minPowerKw?: number;
        excludeStationId?: string[];
        /** @description Operator names; case and diacritics are ignored. */
        excludeOperator?: string[];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The plan */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RoutePlan'];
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
  estimate_route_range: {
    parameters: {
      query: {
        modelId: string;
        rangeFactor?: number;
        speedKmh?: number;
        temperatureC?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description The range */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['RouteRange'];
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
  get_settings: {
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
          'application/json': components['schemas']['Settings'];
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
  put_settings: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SettingsInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Settings'];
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
  list_vehicles: {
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
          'application/json': components['schemas']['Vehicle'][];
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
  put_vehicle: {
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
        'application/json': components['schemas']['VehicleInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Vehicle'];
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
  delete_vehicle: {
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
  get_photo: {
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
          'image/jpeg': unknown;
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
  upload_photo: {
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
        'multipart/form-data': components['schemas']['PhotoInput'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UploadedPhoto'];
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
  delete_photo: {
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
