import { createNotFoundError } from '@ferngate/domain/errors';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import { screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { createArea, createUser } from './support/fixtures';
import { pressButton, renderApp } from './support/render';

async function renderArea(area: Area, user?: User) {
  const route = { name: 'AreaDetail', params: { areaId: area.id } } as const;
  await renderApp({ route, user, api: { getArea: async () => area } });
}

afterEach(() => jest.clearAllMocks());

describe('Navigate', () => {
  it('opens the platform’s navigation app at an entrance', async () => {
    await renderArea(createArea());
    await pressButton(/^Directions to North gate/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=47.1500000,9.5350000',
        android: 'geo:47.1500000,9.5350000?q=47.1500000,9.5350000(North%20gate)',
      })
    );
  });

  it('tries the link even when the system says that no app can open it', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    await renderArea(createArea());
    await pressButton(/^Directions to North gate/);

    expect(Linking.openURL).toHaveBeenCalledTimes(1);
  });

  it('shows the coordinates when no app opens the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
    await renderArea(createArea());
    await pressButton(/^Directions to North gate/);

    expect(await screen.findByText('47.1500000,9.5350000')).toBeOnTheScreen();
  });

  it('offers an approximate point inside an area with no entrance', async () => {
    await renderArea(createArea({ entrances: [], interiorPoint: { lat: 47.142, lon: 9.533 } }));
    await pressButton('Navigate');
    await pressButton(/approximate/);

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('47.1420000,9.5330000'));
  });
});

describe('Area Detail', () => {
  it('shares the link to the area’s page', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const area = createArea();
    await renderArea(area);
    await pressButton('Share');

    const field = Platform.OS === 'ios' ? 'url' : 'message';
    expect(share.mock.lastCall?.[0]).toHaveProperty(field, `https://ferngate.test/area/${area.id}`);
  });

  it('offers Edit and Delete to the author', async () => {
    const author = createUser();
    await renderArea(createArea({ authorId: author.id }), author);
    await pressButton('More actions');

    expect(screen.getAllByRole('button', { name: /^(Edit|Delete)$/ })).toHaveLength(2);
  });

  it('offers neither Edit nor Delete to another member', async () => {
    await renderArea(createArea({ authorId: createUser().id }), createUser());
    await pressButton('More actions');
    await screen.findByText('Report');

    expect(screen.queryAllByRole('button', { name: /^(Edit|Delete)$/ })).toHaveLength(0);
  });

  it('labels a hidden area for its author', async () => {
    const author = createUser();
    await renderArea(createArea({ authorId: author.id, status: 'hidden' }), author);

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it('shows the source’s credit', async () => {
    await renderArea(createArea({ credit: '© OpenStreetMap contributors' }));

    expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('says that a deleted area is no longer available', async () => {
    await renderApp({
      route: { name: 'AreaDetail', params: { areaId: createArea().id } },
      api: { getArea: () => Promise.reject(createNotFoundError('area')) },
    });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('shows a way back when the screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderArea(createArea({ type: 'volcano' as Area['type'] }));
    await pressButton('Go back');
    consoleError.mockRestore();

    expect(await screen.findByText('Find nature')).toBeOnTheScreen();
  });
});
