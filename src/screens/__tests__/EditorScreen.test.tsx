import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../../dev/fake-server/fakeServer';
import { setUpApp, t } from '../../../dev/testing/appHarness';
import { buildVehicleModel } from '../../../dev/testing/recordBuilders';
import { getToday } from '../../utils/dates';

const model = buildVehicleModel({ priceDate: '2026-01-01' });

async function openModelForm() {
  const app = await setUpApp([model]);
  await app.signIn({ isEditor: true });
  await app.open(`/editor/model-form?modelId=${model.id}`);
  await screen.findByText(t('editor.models.edit'));
  return app;
}

it('refuses a driver who is not an editor', async () => {
  const app = await setUpApp();
  await app.signIn();

  await app.open('/editor');

  expect(await screen.findByText(t('editor.forbiddenTitle'))).toBeOnTheScreen();
});

it('dates a changed price today', async () => {
  const app = await openModelForm();
  const saveModel = jest.fn((_request: unknown) => model);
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

it('keeps the form open when the server refuses the save', async () => {
  const app = await openModelForm();
  app.server.handle('put', '/vehicle-models/{id}', () => createProblem(403, 'forbidden'));

  await app.user.press(screen.getByText(t('common.save')));

  expect(await screen.findByText(t('errors.codes.forbidden'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(model.model)).toBeOnTheScreen();
});
