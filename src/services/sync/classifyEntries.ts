import type { Mutation } from '../records/mutations';
import type { QueueEntry, Rejection } from './queueStorage';

export interface RejectedEntry extends QueueEntry {
  rejection: Rejection;
  /** Edits that belong to this rejected vehicle, and cannot be sent without it. */
  dependants: QueueEntry[];
}

export interface EntryClassification {
  /** Entries that will be sent, in edit order. Screens show them as applied. */
  pending: QueueEntry[];
  rejected: RejectedEntry[];
  /** Rejected or deferred entries that a later edit replaces. */
  superseded: QueueEntry[];
  /** The first pending entry that is not deferred. */
  next: QueueEntry | undefined;
}

/** The vehicle that must exist on the server before `mutation` can succeed. */
function getParentVehicleId(mutation: Mutation): string | null {
  if (mutation.resource === 'settings' || mutation.resource === 'vehicles') {
    return null;
  }
  return mutation.operation === 'save' ? mutation.record.vehicleId : null;
}

function isReplacedBy(earlier: Mutation, later: Mutation): boolean {
  if (earlier.resource === 'settings') {
    return (
      later.resource === 'settings' &&
      Object.keys(earlier.changes).every((field) => field in later.changes)
    );
  }
  if (later.resource === earlier.resource) {
    return later.record.id === earlier.record.id;
  }
  return (
    later.resource === 'vehicles' &&
    later.operation === 'delete' &&
    later.record.id === getParentVehicleId(earlier)
  );
}

export function classifyEntries(
  entries: QueueEntry[],
  isVehicleOnServer: (vehicleId: string) => boolean,
): EntryClassification {
  const newVehicleSaves = new Map<string | null, QueueEntry[]>();
  for (const entry of entries) {
    const { mutation } = entry;
    if (mutation.resource === 'vehicles' && mutation.operation === 'save') {
      const { id } = mutation.record;
      if (!isVehicleOnServer(id)) {
        newVehicleSaves.set(id, [...(newVehicleSaves.get(id) ?? []), entry]);
      }
    }
  }

  const listParentSaves = (entry: QueueEntry): QueueEntry[] =>
    newVehicleSaves.get(getParentVehicleId(entry.mutation)) ?? [];

  // An entry is deferred if the creation of its vehicle is rejected, or has a higher sequence.
  const isDeferred = (entry: QueueEntry): boolean => {
    const [creation] = listParentSaves(entry);
    return !!creation && (creation.rejection !== null || creation.sequence > entry.sequence);
  };

  const isSuperseded = (entry: QueueEntry): boolean =>
    (entry.rejection !== null || isDeferred(entry)) &&
    entries.some(
      (later) => later.sequence > entry.sequence && isReplacedBy(entry.mutation, later.mutation),
    );

  const superseded: QueueEntry[] = [];
  const pending: QueueEntry[] = [];
  const rejected: RejectedEntry[] = [];
  const blocked: QueueEntry[] = [];
  for (const entry of entries) {
    if (isSuperseded(entry)) {
      superseded.push(entry);
    } else if (entry.rejection) {
      rejected.push({ ...entry, rejection: entry.rejection, dependants: [] });
    } else if (listParentSaves(entry).at(-1)?.rejection) {
      blocked.push(entry);
    } else {
      pending.push(entry);
    }
  }
  for (const entry of blocked) {
    const parentSequence = listParentSaves(entry).at(-1)?.sequence;
    rejected.find(({ sequence }) => sequence === parentSequence)?.dependants.push(entry);
  }
  return { pending, rejected, superseded, next: pending.find((entry) => !isDeferred(entry)) };
}
