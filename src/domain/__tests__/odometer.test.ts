import { findConflictingReading, findLatestReading, type OdometerRecord } from '../odometer';

function buildRecord(date: string, odometerKm: number | null, vehicleId = 'car'): OdometerRecord {
  return { id: `${vehicleId}/${date}/${odometerKm}`, vehicleId, date, odometerKm };
}

const latestRecord = buildRecord('2027-01-10', 10_000);
const backdatedRecord = buildRecord('2027-01-05', 9_500);

describe('findConflictingReading', () => {
  it('accepts a lower reading that is dated earlier', () => {
    expect(findConflictingReading([latestRecord], backdatedRecord)).toBeNull();
  });

  it('accepts an equal reading on a later day', () => {
    const entry = buildRecord('2027-01-11', 10_000);
    expect(findConflictingReading([latestRecord, backdatedRecord], entry)).toBeNull();
  });

  it.each(['2027-01-10', '2027-01-11'])(
    'returns the previous reading for a lower one on %s',
    (date) => {
      expect(
        findConflictingReading([latestRecord, backdatedRecord], buildRecord(date, 9_900)),
      ).toEqual({
        date: '2027-01-10',
        odometerKm: 10_000,
      });
    },
  );

  it('does not compare an edited record with its own earlier value', () => {
    const correction = { ...latestRecord, odometerKm: 9_800 };
    expect(findConflictingReading([latestRecord, backdatedRecord], correction)).toBeNull();
  });

  it('ignores readings of another vehicle', () => {
    const entry = buildRecord('2027-01-11', 500, 'second car');
    expect(findConflictingReading([latestRecord], entry)).toBeNull();
  });
});

describe('findLatestReading', () => {
  it('selects by date, not by order of entry', () => {
    expect(findLatestReading([latestRecord, backdatedRecord], 'car')?.odometerKm).toBe(10_000);
  });

  it('skips records without a reading', () => {
    const records = [latestRecord, buildRecord('2027-01-12', null)];
    expect(findLatestReading(records, 'car')?.date).toBe('2027-01-10');
  });
});
