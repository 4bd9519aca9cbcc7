import { screen } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { t } from '../../../dev/testing/appHarness';
import { fillField, setUpDriver } from '../../../dev/testing/carSteps';
import { buildChargeSession } from '../../../dev/testing/recordBuilders';

const session = buildChargeSession({ kwh: 42.5, amountTry: 572.69 });

/** Opens the screen on a phone that has queued `session`, for a server that refuses 42.5 kWh. */
async function setUp({ isOnline = true } = {}) {
  const app = await setUpDriver();
  await app.storeQueuedEdit({ operation: 'save', resource: 'chargeSessions', record: session });
  app.server.handle('put', '/charge-sessions/{id}', ({ body }) =>
    body.kwh === session.kwh
      ? createProblem(422, 'validation_failed', [{ field: 'kwh', code: 'too_large', message: '' }])
      : { ...session, ...body },
  );
  app.platform.connectivity.setOnline(isOnline);
  await app.open('/pending-edits');
  return app;
}

it('lists an edit that waits for a connection', async () => {
  await setUp({ isOnline: false });

  expect(await screen.findByText(/ZES Kadıköy · 42\.5 kWh · ₺572\.69$/)).toBeOnTheScreen();
});

it("shows a rejected edit's values and the reason", async () => {
  await setUp();

  expect(await screen.findByText(t('errors.fieldCodes.too_large'))).toBeOnTheScreen();
  expect(screen.getByText('42.5 kWh')).toBeOnTheScreen();
  expect(screen.getByText('₺572.69')).toBeOnTheScreen();
});

it('sends a correction with the other values intact', async () => {
  const app = await setUp();
  await app.pressButton(t('sync.correct'));

  await fillField(t('log.form.kwh'), '40');
  await app.pressButton(t('common.save'));

  await screen.findByText(t('sync.emptyTitle'));
  expect(app.server.requests.findLast(({ method }) => method === 'put')).toMatchObject({
    params: { id: session.id },
    body: { kwh: 40, amountTry: 572.69, stationName: session.stationName },
  });
});

it('discards a rejected edit after a confirmation', async () => {
  const app = await setUp();

  await app.pressButton(t('sync.discard.action'));
  await app.pressButton(t('sync.discard.confirm'));

  expect(await screen.findByText(t('sync.emptyTitle'))).toBeOnTheScreen();
});
