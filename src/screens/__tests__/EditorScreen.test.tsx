import { screen, waitFor } from '@testing-library/react-native';

import { buildBanner, registerBannerHandlers } from '../../../dev/fake-server/banners';
import { createProblem } from '../../../dev/fake-server/fakeServer';
import { setUpApp, t, type AppHarness } from '../../../dev/testing/appHarness';
import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import { getToday } from '../../utils/dates';

const MODEL = buildVehicleModel({ priceDate: '2026-01-01' });

async function openModelForm(): Promise<AppHarness> {
  const app = await setUpApp([MODEL]);
  await app.signIn({ isEditor: true });
  await app.open(`/editor/model-form?modelId=${MODEL.id}`);
  await screen.findByText(t('editor.models.edit'));
  return app;
}

it('denies access to a driver who is not an editor', async () => {
  const app = await setUpApp();
  await app.signIn();

  await app.open('/editor');

  expect(await screen.findByText(t('editor.forbiddenTitle'))).toBeOnTheScreen();
});

it('sets priceDate to today when the price changes', async () => {
  const app = await openModelForm();
  const saveModel = jest.fn((_request: unknown) => MODEL);
  app.server.handle('put', '/vehicle-models/{id}', saveModel);

  await app.user.paste(screen.getByLabelText(t('catalogue.figures.priceTry')), '1.500.000');
  await app.user.press(screen.getByText(t('common.save')));

  await waitFor(() => expect(saveModel).toHaveBeenCalled());
  expect(saveModel.mock.lastCall?.[0]).toMatchObject({
    body: { priceTry: 1_500_000, priceDate: getToday() },
  });
});

it('shows a duplicate name beside its field', async () => {
  const app = await openModelForm();
  app.server.handle('put', '/vehicle-models/{id}', () =>
    createProblem(422, 'validation_failed', [{ field: 'model', code: 'duplicate', message: '' }]),
  );

  await app.user.press(screen.getByText(t('common.save')));

  expect(await screen.findByText(t('errors.fieldCodes.duplicate'))).toBeOnTheScreen();
});

it('keeps the form open when the server rejects the save', async () => {
  const app = await openModelForm();
  app.server.handle('put', '/vehicle-models/{id}', () => createProblem(403, 'forbidden'));

  await app.user.press(screen.getByText(t('common.save')));

  expect(await screen.findByText(t('errors.codes.forbidden'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(MODEL.model)).toBeOnTheScreen();
});

it('opens the list from the form of a deleted record', async () => {
  const app = await setUpApp([MODEL]);
  await app.signIn({ isEditor: true });
  await app.open('/editor/model-form?modelId=deleted');

  await app.user.press(await screen.findByRole('button', { name: t('editor.openList') }));

  expect(await screen.findByRole('button', { name: t('editor.models.add') })).toBeOnTheScreen();
});

it('restores the list when a search without results is cleared', async () => {
  const app = await setUpApp([MODEL]);
  await app.signIn({ isEditor: true });
  await app.open('/editor');
  await app.user.paste(await screen.findByRole('searchbox'), 'zzz');

  await app.user.press(await screen.findByRole('button', { name: t('editor.clearSearch') }));

  expect(await screen.findByRole('button', { name: 'Togg T10X' })).toBeOnTheScreen();
});

it("includes an ad's status in the accessibility hint of its row", async () => {
  const app = await setUpApp();
  registerBannerHandlers(app.server, [buildBanner({ active: false, bodyEn: 'Body' })]);
  await app.signIn({ isEditor: true });
  await app.open('/editor');

  await app.user.press(await screen.findByRole('radio', { name: t('editor.banners.tab') }));

  expect(await screen.findByHintText('Paused, Body')).toBeOnTheScreen();
});

it('asks for either price of a tariff that has none', async () => {
  const app = await setUpApp();
  await app.signIn({ isEditor: true });
  await app.open('/editor/tariff-form?operator=ZES');

  await app.user.press(await screen.findByText(t('common.save')));

  expect(await screen.findByText(t('editor.tariffs.priceRequired'))).toBeOnTheScreen();
});
