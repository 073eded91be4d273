import { searchAreas } from '@ferngate/domain/search';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { NetworkError } from '@/lib/errors';
import { setPlace, updateFilter } from '@/store/filter-store';
import type { Api } from '@/types/api';
import { createArea, VADUZ } from './support/fixtures';
import { pressButton, renderApp } from './support/render';

const AREAS = [
  createArea({ name: 'Castle Beechwood', ratingAvg: 4.56, ratingCount: 38 }),
  createArea({ name: 'Heron Ponds', type: 'water', facts: ['dogs'] }),
];
const searchFixtures: Api['searchAreas'] = async (query) => searchAreas(AREAS, query);

describe('Search around a picked place', () => {
  beforeEach(() => setPlace(VADUZ));

  it('names a card by its area, type, rating and nearest entrance', async () => {
    await renderApp({ api: { searchAreas: searchFixtures } });

    const name = 'Castle Beechwood, Forest, 4.6 stars from 38 ratings, 1.4 km to North gate, gate';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not ask for the location', async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockClear();
    await renderApp();
    await screen.findByText('No areas found');

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('sends the filters chosen in the sheet', async () => {
    const { api } = await renderApp();
    await pressButton('Filters');
    fireEvent.press(screen.getByRole('switch', { name: 'Has public transport stop' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Dogs welcome' }));
    await screen.findByText('No areas found');

    expect(api.searchAreas.mock.lastCall?.[0]).toMatchObject({
      transitOnly: true,
      facts: ['dogs'],
    });
  });

  it('ignores a late response to an earlier filter', async () => {
    let sendLateResponse = () => {};
    const lateResponse = new Promise<void>((resolve) => (sendLateResponse = resolve));
    await renderApp({
      api: {
        async searchAreas(query) {
          if (query.types.length === 0) await lateResponse;
          return searchAreas(AREAS, query);
        },
      },
    });
    fireEvent.press(screen.getByRole('checkbox', { name: 'Water' }));
    await screen.findByText('Heron Ponds');
    await act(async () => sendLateResponse());

    expect(screen.queryByText('Castle Beechwood')).not.toBeOnTheScreen();
  });

  it('widens the radius from an empty result', async () => {
    await renderApp();
    await pressButton('Widen to 50 km');

    expect(await screen.findByText('Nothing matches within 50 km.')).toBeOnTheScreen();
  });

  it('empties the text field when the filters are cleared', async () => {
    updateFilter({ query: 'volcano' });
    await renderApp({ api: { searchAreas: searchFixtures } });
    await pressButton('Clear filters');
    await screen.findByText('Heron Ponds');

    expect(screen.getByLabelText('Name or keyword')).toHaveDisplayValue('');
  });

  it('offers Retry after a timeout', async () => {
    const search = jest.fn(searchFixtures).mockRejectedValueOnce(new NetworkError('timeout'));
    await renderApp({ api: { searchAreas: search } });
    await pressButton('Retry');

    expect(await screen.findByText('Heron Ponds')).toBeOnTheScreen();
  });
});

describe('Place Search', () => {
  it('searches around the place that is picked when location is denied', async () => {
    const { api } = await renderApp({ api: { searchPlaces: async () => [VADUZ] } });
    await pressButton('Pick a place');
    fireEvent.changeText(screen.getByLabelText('Town or coordinates'), 'vad');
    await pressButton(/Vaduz/);

    await waitFor(() =>
      expect(api.searchAreas.mock.lastCall?.[0].centre).toEqual({ lat: VADUZ.lat, lon: VADUZ.lon })
    );
  });

  it('offers Retry when the places cannot be fetched', async () => {
    const searchPlaces = jest
      .fn(async () => [VADUZ])
      .mockRejectedValueOnce(new NetworkError('unreachable'));
    await renderApp({ route: { name: 'PlaceSearch' }, api: { searchPlaces } });
    fireEvent.changeText(screen.getByLabelText('Town or coordinates'), 'vad');
    await screen.findByText("Couldn't find places");
    await pressButton('Retry');

    expect(await screen.findByText('Liechtenstein')).toBeOnTheScreen();
  });

  it('lists a place that was picked twice once among the recent ones', async () => {
    setPlace(VADUZ);
    setPlace({ ...VADUZ });
    await renderApp({ route: { name: 'PlaceSearch' } });

    expect(await screen.findAllByText('Liechtenstein')).toHaveLength(1);
  });
});
