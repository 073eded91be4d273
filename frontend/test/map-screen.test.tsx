import { fitProjection } from '@ferngate/domain/projection';
import type { Bbox } from '@ferngate/domain/schemas/geometry';
import type { Viewport } from '@ferngate/domain/schemas/search';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '@/app/navigation-ref';
import { setPlace, updateFilter } from '@/store/filter-store';
import type { MapViewProps } from '@/types/map-view';
import { LocalMapView } from '../../dev/app/map/local-map-view';
import { createArea, createUser, VADUZ } from './support/fixtures';
import { pressButton, renderApp } from './support/render';

const SIZE = { width: 390, height: 600 };
const AREA = createArea({ name: 'Castle Beechwood', type: 'forest' });
const MARKER_NAME = 'Castle Beechwood, Forest';
const VIEWPORT: Viewport = { areas: [{ ...AREA, entranceKinds: [] }], clusters: [] };
const OTHER_BBOX = fitProjection([8, 46, 8.1, 46.1], SIZE).bbox;

function StubMapView(props: MapViewProps) {
  return <View testID="stub-map" {...props} />;
}

async function renderMap(options: Parameters<typeof renderApp>[0] = {}) {
  setPlace(VADUZ);
  const api = { searchViewport: async () => VIEWPORT, getArea: async () => AREA, ...options.api };
  const result = await renderApp({ ...options, tab: 'Map', api });
  fireEvent(await screen.findByTestId('map-surface'), 'layout', { nativeEvent: { layout: SIZE } });
  await waitFor(() => expect(screen.queryByLabelText('Loading areas')).toBeNull());
  return result;
}

function moveViewport(bbox: Bbox) {
  return act(async () => fireEvent(screen.getByTestId('stub-map'), 'viewportChange', bbox));
}

test('asks for a place when there is neither a map nor a search centre', async () => {
  await renderApp({ tab: 'Map' });
  expect(await screen.findByRole('button', { name: 'Pick a place' })).toBeVisible();
});

test.each([
  ['plain paper', undefined],
  ['the local map', LocalMapView],
])('a marker on %s opens the area’s preview', async (_name, MapView) => {
  await renderMap({ MapView });

  await pressButton(MARKER_NAME);

  expect(await screen.findByTestId('area-preview')).toHaveTextContent(/Castle Beechwood/);
});

test('requests the viewport that a handed-in map reports, with the filters but no radius', async () => {
  updateFilter({ types: ['water'], radiusKm: 5 });
  const { api } = await renderMap({ MapView: StubMapView });

  await moveViewport(OTHER_BBOX);

  const query = api.searchViewport.mock.lastCall?.[0];
  expect(query).toMatchObject({
    types: ['water'],
    bbox: OTHER_BBOX.map((degrees) => expect.closeTo(degrees, 4)),
  });
  expect(query).not.toHaveProperty('radiusKm');
});

test('keeps the outlines while the next viewport loads', async () => {
  const { api } = await renderMap({ MapView: StubMapView });
  api.searchViewport.mockReturnValue(new Promise(() => undefined));

  await moveViewport(OTHER_BBOX);

  expect(screen.getByLabelText('Loading areas')).toBeVisible();
  expect(screen.getByTestId('stub-map').props.polygons).toMatchObject([{ id: AREA.id }]);
});

test('offers Retry when the viewport fails to load', async () => {
  const { api } = await renderMap({
    api: { searchViewport: () => Promise.reject(new Error('Request failed')) },
  });
  api.searchViewport.mockResolvedValue(VIEWPORT);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: MARKER_NAME })).toBeVisible();
});

test('offers to clear the filters when nothing matches them', async () => {
  updateFilter({ parkingOnly: true });
  await renderMap({
    api: {
      searchViewport: async ({ parkingOnly }) =>
        parkingOnly ? { areas: [], clusters: [] } : VIEWPORT,
    },
  });

  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: MARKER_NAME })).toBeVisible();
});

test('a long press starts Add Area at that position', async () => {
  await renderMap({ user: createUser() });
  const centre = { x: SIZE.width / 2, y: SIZE.height / 2 };
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...centre }));

  await act(async () => fireGestureHandler(getByGestureTestId('map-long-press'), events));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'AreaEditor',
    params: { start: { lat: expect.closeTo(VADUZ.lat), lon: expect.closeTo(VADUZ.lon) } },
  });
});
