import { buildVehicle, buildVehicleModel } from '../../../dev/testing/recordBuilders';
import { getShortVehicleName } from '../vehicleName';

describe('getShortVehicleName', () => {
  const togg = buildVehicle({ model: buildVehicleModel({ make: 'Togg', model: 'T10X' }) });

  it('prefers the nickname', () => {
    const namedVehicle = { ...togg, nickname: 'Yazlık' };

    expect(getShortVehicleName(namedVehicle, [namedVehicle])).toBe('Yazlık');
  });

  it('returns the make if no other car has it', () => {
    const kia = buildVehicle({ id: 'other', model: buildVehicleModel({ make: 'Kia' }) });

    expect(getShortVehicleName(togg, [togg, kia])).toBe('Togg');
  });

  it('returns the model if another car has the same make', () => {
    const otherTogg = buildVehicle({ id: 'other', model: buildVehicleModel({ model: 'T10F' }) });

    expect(getShortVehicleName(togg, [togg, otherTogg])).toBe('T10X');
  });
});
