import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildPage } from '../../../test/builders';
import { press, renderApp, typeText } from '../../../test/renderApp';
import { dropConnection } from '../../../test/stubServer';
import bundledReference from '../../config/bundledReference.json';
import { hasOwnIllustration } from './illustrations';

const DUGONG = '41206001';
const dugongRoute = ['TepSpecies', { speciesId: DUGONG }];
const photoRoutes = { 'GET /tep/species': buildPage([{ id: DUGONG, imageUrl: '/tep/photos/1' }]) };

test('every bundled species has an illustration of its own', () => {
  expect(bundledReference.tepSpecies.filter((species) => !hasOwnIllustration(species))).toEqual([]);
});

test('a species can be found and read before anything has synced', async () => {
  const routes = { 'GET /reference': dropConnection, 'GET /tep/species': dropConnection };
  await renderApp({ route: ['TepGuide'], routes });

  await typeText('Name or feature', 'bristly');
  await press(/Dugong dugon/);

  expect(await screen.findByText(/nostrils above the surface/)).toBeOnTheScreen();
});

test('a group chip hides the other groups', async () => {
  await renderApp({ route: ['TepGuide'] });

  await press('Whale', 'radio');

  expect(screen.getByText('Dwarf minke whale')).toBeOnTheScreen();
  expect(screen.queryByText('Green turtle')).toBeNull();
});

test('a search with no match offers to show all animals', async () => {
  await renderApp({ route: ['TepGuide'] });
  await typeText('Name or feature', 'kangaroo');

  await press('Show all animals');

  expect(screen.getByText('Green turtle')).toBeOnTheScreen();
});

test('"Report this animal" opens the report with that species', async () => {
  await renderApp({ route: dugongRoute });

  await press('Report this animal');

  expect(await screen.findByRole('button', { name: 'Animal: Dugong' })).toBeOnTheScreen();
});

test('the hotline in the handling advice can be dialled', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({ route: dugongRoute });

  await press('Call 1300 130 372');

  expect(openUrl).toHaveBeenCalledWith('tel:1300130372');
});

test("an officer's photo replaces the illustration", async () => {
  await renderApp({ route: dugongRoute, routes: photoRoutes });

  const photo = await screen.findByLabelText('Photo: Dugong');

  expect(photo.props.source).toMatchObject([{ uri: 'https://api.landfall.test/tep/photos/1' }]);
});

test('a photo that cannot load falls back to the illustration', async () => {
  await renderApp({ route: dugongRoute, routes: photoRoutes });
  const photo = await screen.findByLabelText('Photo: Dugong');

  await act(async () => fireEvent(photo, 'error', { nativeEvent: { error: 'offline' } }));

  expect(screen.getByLabelText('Drawing: Dugong')).toBeOnTheScreen();
});

test("a newly added species says that its picture is another species'", async () => {
  const tepSpecies = [{ ...bundledReference.tepSpecies[0], caabCode: '99' }];
  const routes = { 'GET /reference': { ...bundledReference, tepSpecies } };

  await renderApp({ route: ['TepSpecies', { speciesId: '99' }], routes });

  expect(await screen.findByText('Shows a different species')).toBeOnTheScreen();
});
