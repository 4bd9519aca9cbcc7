/** A server behind a network that the test controls: a request waits until the test completes it. */
import { buildVehicleModel } from './recordBuilders';

type StoredRecord = { id: string; vehicleId?: string };

/** `lostResponse` applies the request, and `lostRequest` does not. A number is an error status. */
export type Outcome = 'success' | 'lostResponse' | 'lostRequest' | number;

export type RequestKind = 'read' | 'write';

export interface SimulatedNetwork {
  fetch: typeof fetch;
  /** The server's records, by collection path and id. */
  collections: Record<string, Map<string, StoredRecord>>;
  settings: Record<string, unknown>;
  countOpenRequests(): number;
  /** Completes every open request of `kind`. */
  completeRequests(kind: RequestKind, outcome: Outcome): void;
  /** Discards the open requests, as when the app's process ends. */
  dropRequests(): void;
}

export function createSimulatedNetwork(initialSettings: object): SimulatedNetwork {
  const collections: SimulatedNetwork['collections'] = {
    vehicles: new Map(),
    'charge-sessions': new Map(),
    'battery-health-entries': new Map(),
    reminders: new Map(),
  };
  const settings = { ...initialSettings };
  const openRequests = new Map<(outcome: Outcome) => void, RequestKind>();

  function handleRequest({ method, url }: Request, body: Omit<StoredRecord, 'id'>): Response {
    const [, path = '', id = ''] = new URL(url).pathname.split('/');
    const records = collections[path];
    if (!records) {
      return Response.json(Object.assign(settings, body));
    }
    if (method === 'GET') {
      return Response.json([...records.values()]);
    }
    if (method === 'DELETE') {
      records.delete(id);
      for (const collection of Object.values(collections)) {
        collection.forEach((record) => record.vehicleId === id && collection.delete(record.id));
      }
      return new Response(null, { status: 204 });
    }
    if (body.vehicleId && !collections.vehicles?.has(body.vehicleId)) {
      return Response.json({ code: 'not_found' }, { status: 404 });
    }
    const serverFields = path === 'vehicles' ? { model: buildVehicleModel(), photoUrl: null } : {};
    records.set(id, { ...body, ...serverFields, id });
    return Response.json(records.get(id));
  }

  const fetchRequest: typeof fetch = async (input, init) => {
    const request = input as Request;
    const body = request.method === 'PUT' ? await request.json() : {};
    // A read is computed at once and delivered later, so its response can be stale.
    const readResponse = request.method === 'GET' ? handleRequest(request, body) : null;
    return new Promise((resolve, reject) => {
      const completeRequest = (outcome: Outcome): void => {
        openRequests.delete(completeRequest);
        if (typeof outcome === 'number') {
          resolve(new Response(null, { status: outcome }));
          return;
        }
        const response =
          outcome !== 'lostRequest' && (readResponse ?? handleRequest(request, body));
        if (response && outcome === 'success') {
          resolve(response);
        } else {
          reject(new TypeError('network request failed'));
        }
      };
      openRequests.set(completeRequest, readResponse ? 'read' : 'write');
      init?.signal?.addEventListener('abort', () => completeRequest('lostRequest'));
    });
  };

  return {
    fetch: fetchRequest,
    collections,
    settings,
    countOpenRequests: () => openRequests.size,
    completeRequests(kind, outcome) {
      for (const [completeRequest, requestKind] of [...openRequests]) {
        if (requestKind === kind) {
          completeRequest(outcome);
        }
      }
    },
    dropRequests: () => openRequests.clear(),
  };
}
