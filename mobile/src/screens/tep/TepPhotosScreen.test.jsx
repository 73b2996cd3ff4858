import { screen } from '@testing-library/react-native';
import { buildPage, OFFICER } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { buildRefusal } from '../../../test/stubServer';

const DUGONG = '41206001';
const UPLOAD_ROUTE = `POST /officer/tep/species/${DUGONG}/photo`;
const REMOVAL_ROUTE = `DELETE /officer/tep/species/${DUGONG}/photo`;
const PICKED_PHOTO = { name: 'dugong.jpg', size: 1000, upload: 'photo bytes' };

async function openDugongSheet({ imageUrl = null, pickedPhoto = PICKED_PHOTO } = {}) {
  const dugong = { id: DUGONG, imageUrl };
  const app = await renderApp({
    user: OFFICER,
    route: ['TepPhotos'],
    routes: {
      'GET /tep/species': () => buildPage([{ ...dugong }]),
      [UPLOAD_ROUTE]: () => Object.assign(dugong, { imageUrl: '/tep/photos/2' }),
      [REMOVAL_ROUTE]: () => Object.assign(dugong, { imageUrl: null }),
    },
  });
  app.services.files.pickImage.mockResolvedValue(pickedPhoto);
  await typeText('Name or feature', 'dugon bristly');
  await press(/^Dugong/);
  return app;
}

test('an uploaded photo is shown', async () => {
  await openDugongSheet();

  await press('Choose photo');

  expect(await screen.findByLabelText('Photo: Dugong')).toBeOnTheScreen();
});

test('cancelling the picker uploads nothing', async () => {
  const { server } = await openDugongSheet({ pickedPhoto: null });

  await press('Choose photo');

  expect(server.listBodies(UPLOAD_ROUTE)).toEqual([]);
});

test('a photo above the limit is refused on the phone', async () => {
  const { server } = await openDugongSheet({ pickedPhoto: { ...PICKED_PHOTO, size: 11_000_000 } });

  await press('Choose photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 10 MB/);
  expect(server.listBodies(UPLOAD_ROUTE)).toEqual([]);
});

test("the server's reason for refusing a photo is shown", async () => {
  const { server } = await openDugongSheet();
  server.routes[UPLOAD_ROUTE] = buildRefusal(422, 'That file is not a photo.');

  await press('Choose photo');

  expect(await screen.findByText('That file is not a photo.')).toBeOnTheScreen();
});

test('removing a photo brings back the illustration', async () => {
  await openDugongSheet({ imageUrl: '/tep/photos/1' });

  await press('Remove photo');
  await press('Remove');

  expect(await screen.findByLabelText('Drawing: Dugong')).toBeOnTheScreen();
});
