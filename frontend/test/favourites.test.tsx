import type { Area } from '@ferngate/domain/schemas/area';
import type { Favourite } from '@ferngate/domain/schemas/favourite';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NetworkError } from '@/lib/errors';
import { shareGpx } from '@/services/share-gpx';
import { createArea, createUser } from './support/fixtures';
import { checkConnection } from './support/connection';
import { pressButton, renderApp } from './support/render';

jest.mock('@/services/share-gpx', () => ({ shareGpx: jest.fn(async () => undefined) }));

const wood = createArea({ name: 'Castle Beechwood' });
const ponds = createArea({ name: 'Heron Ponds' });

function createFavourite(area: Area, overrides: Partial<Favourite> = {}): Favourite {
  return {
    areaId: area.id,
    area,
    note: '',
    mergedNotes: [],
    position: 0,
    createdAt: area.createdAt,
    ...overrides,
  };
}

/** The list loads and the server is then unreachable, so every change stays pending. */
async function renderFavourites(favourites: Favourite[]) {
  await renderApp({
    tab: 'Favourites',
    user: createUser(),
    api: { listFavourites: async () => favourites, checkHealth: async () => false },
  });
  await checkConnection();
}

test('a failed load offers Retry', async () => {
  const listFavourites = jest.fn().mockRejectedValue(new NetworkError('timeout'));
  await renderApp({ tab: 'Favourites', user: createUser(), api: { listFavourites } });
  await screen.findByText(/taking too long/);
  listFavourites.mockResolvedValue([createFavourite(wood)]);

  await pressButton('Retry');

  expect(await screen.findByText(wood.name)).toBeOnTheScreen();
});

test('a hidden area shows "No longer available" and can be removed', async () => {
  await renderFavourites([createFavourite(wood, { area: null })]);
  await screen.findByText('No longer available');

  await pressButton('Remove');

  expect(
    await screen.findByText('No favourites yet – tap the heart on any area.')
  ).toBeOnTheScreen();
});

test('a screen reader can move a favourite', async () => {
  await renderFavourites([createFavourite(wood), createFavourite(ponds)]);

  fireEvent(await screen.findByText(wood.name), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });

  await screen.findByText('1 change will be sent when you are back online');
  const { accessibilityActions } = screen.getByRole('button', { name: /^Castle Beechwood/ }).props;
  expect(accessibilityActions).toMatchObject([
    { label: 'Add a note' },
    { label: 'Move up' },
    { label: 'Remove from favourites' },
  ]);
});

test('editing a note keeps the note that a merge brought along', async () => {
  await renderFavourites([
    createFavourite(wood, { note: 'Go in May', mergedNotes: ['Park at the mill'] }),
  ]);
  await pressButton(/Go in May/);

  fireEvent.changeText(await screen.findByLabelText('Your note'), 'Go in late October');
  await pressButton('Save note');

  await waitFor(() => expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen());
  expect(screen.getByText('Go in late October')).toBeOnTheScreen();
  expect(screen.getByText('Park at the mill')).toBeOnTheScreen();
});

test('sharing leaves out the favourites that are no longer available', async () => {
  await renderFavourites([createFavourite(wood, { area: null }), createFavourite(ponds)]);

  await pressButton('Share as GPX');

  expect(shareGpx).toHaveBeenCalledWith([ponds], 'Ferngate favourites');
});
