import { act, renderHook } from '@testing-library/react-native';

import { buildRoutePlan, buildRouteStop } from '../../../../dev/fake-server/routePlans';
import { useSelectedStationId } from '../useSelectedStationId';

const { stationId } = buildRouteStop();

function renderWithSelectedStop() {
  const hook = renderHook(useSelectedStationId, { initialProps: buildRoutePlan() });
  const [, setStationId] = hook.result.current;
  act(() => setStationId(stationId));
  return hook;
}

it('keeps the selection when a new plan contains the station', () => {
  const { result, rerender } = renderWithSelectedStop();

  rerender(buildRoutePlan());

  expect(result.current[0]).toBe(stationId);
});

it('does not restore the selection after a plan without the station', () => {
  const { result, rerender } = renderWithSelectedStop();

  rerender(buildRoutePlan({ stops: [] }));
  rerender(buildRoutePlan());

  expect(result.current[0]).toBeNull();
});
