import { screen } from '@testing-library/react-native';

import type { RoutePlan } from '../../src/domain/routePlan';
import type { EndpointRole } from '../../src/domain/tripInputs';
import { type AppHarness, setUpApp, t } from './appHarness';
import { buildVehicleModel } from './recordBuilders';

export const ROUTE_MODEL = buildVehicleModel();

/** An app whose server responds to `GET /route` with `selectPlan`. */
export async function setUpRouteApp(
  selectPlan?: (query: URLSearchParams) => RoutePlan | Response,
): Promise<AppHarness> {
  const app = await setUpApp([ROUTE_MODEL]);
  if (selectPlan) {
    app.server.handle('get', '/route', ({ query }) => selectPlan(query));
  }
  return app;
}

export async function pressButton({ user }: AppHarness, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function searchPlace(
  app: AppHarness,
  role: EndpointRole,
  text: string,
): Promise<void> {
  await pressButton(app, new RegExp(`^${t(`route.form.${role}`)}:`));
  await app.user.paste(await screen.findByLabelText(t('route.placeSearch.label')), text);
}

export async function choosePlace(
  app: AppHarness,
  role: EndpointRole,
  name: string,
): Promise<void> {
  await searchPlace(app, role, name);
  await pressButton(app, name);
}

/** Opens the form with `ROUTE_MODEL`, from the current location to Bodrum. */
export async function fillTrip(app: AppHarness): Promise<void> {
  await app.open(`/route?modelId=${ROUTE_MODEL.id}`);
  await choosePlace(app, 'destination', 'Bodrum');
}

export function submitTrip(app: AppHarness): Promise<void> {
  return pressButton(app, t('route.form.submit'));
}

export async function waitForPlan(): Promise<void> {
  await screen.findByText(t('route.timeline.title'));
}

export async function planTrip(app: AppHarness): Promise<void> {
  await fillTrip(app);
  await submitTrip(app);
  await waitForPlan();
}

/** The parameters of the latest `GET /route`. */
export function getLastRouteQuery({ server }: AppHarness): Record<string, string> {
  return Object.fromEntries(server.requests.findLast(({ path }) => path === '/route')?.query ?? []);
}
