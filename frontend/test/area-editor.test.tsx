import { createDuplicateError } from '@ferngate/domain/area-rules';
import {
  createConflictError,
  createRateLimitError,
  createRuleError,
} from '@ferngate/domain/errors';
import { measureDistanceM, movePoint, toLatLon } from '@ferngate/domain/geometry';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '@/app/navigation-ref';
import { clearDrafts, countDrafts, NEW_AREA_KEY, useDraftStore } from '@/store/draft-store';
import type { Api } from '@/types/api';
import { layOutMap, tapMap } from './support/editor-steps';
import { createArea, createEntrance, createUser } from './support/fixtures';
import { fillField, selectRadio } from './support/form-steps';
import { pressButton, renderApp } from './support/render';

const user = createUser();
const ownArea = createArea({ authorId: user.id });
const START = ownArea.centroid;
const CORNERS = [315, 45, 135, 225].map((bearing) => movePoint(START, 300, bearing));

function renderEditor(params: object, api: Partial<Api> = {}) {
  return renderApp({
    user,
    route: { name: 'AreaEditor', params },
    api: { getArea: async () => ownArea, ...api },
  });
}

function listDraftCorners(key = NEW_AREA_KEY) {
  return useDraftStore.getState().drafts[key].outline.vertices.map(toLatLon);
}

function activateByScreenReader(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}

async function saveNewArea(api: Partial<Api>) {
  await renderEditor({ start: START }, api);
  await selectRadio('Point and radius');
  await pressButton('Next: entrances');
  await tapMap(START);
  await pressButton('Done');
  await pressButton('Next: details');
  await fillField('Name', 'Mill Wood');
  await selectRadio('Forest');
  await pressButton('Save area');
}

beforeEach(clearDrafts);

describe('the outline step', () => {
  it('asks for a place when there is no position to draw at', async () => {
    await renderEditor({});

    expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
  });

  describe('with four corners', () => {
    beforeEach(async () => {
      await renderEditor({ start: START });
      await tapMap(...CORNERS);
    });

    it('shows the new size after a corner is removed', async () => {
      activateByScreenReader('Corner 2');
      await pressButton('Remove corner');

      expect(screen.getByText(/^3 corners · 9(\.0)? ha$/)).toBeOnTheScreen();
    });

    it('moves the selected corner by a button', async () => {
      activateByScreenReader('Corner 2');
      await pressButton('Move 10 m east');

      expect(measureDistanceM(listDraftCorners()[1], movePoint(CORNERS[1], 10, 90))).toBeLessThan(
        0.1
      );
    });

    it('moves the selected corner to the next tap', async () => {
      activateByScreenReader('Corner 2');
      await tapMap(START);

      expect(listDraftCorners()).toEqual([
        expect.anything(),
        START,
        expect.anything(),
        expect.anything(),
      ]);
    });

    it('leaves a corner where it was when its drag is cancelled', async () => {
      const corners = listDraftCorners();
      const events = [
        { translationX: 0 },
        { translationX: 40 },
        { state: State.CANCELLED, translationX: 40 },
      ];

      await act(async () => fireGestureHandler(getByGestureTestId('Drag Corner 1'), events));

      expect(listDraftCorners()).toEqual(corners);
    });
  });

  it('says why a 20 km radius cannot be saved', async () => {
    await renderEditor({ start: START });
    await selectRadio('Point and radius');

    const slider = screen.getByLabelText('Radius');
    fireEvent(slider, 'valueChange', slider.props.maximumValue);

    expect(screen.getByText('An area can be at most 500 km²')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next: entrances' })).toBeDisabled();
  });

  it('adds a tapped corner to the nearest edge of a saved outline', async () => {
    const besideEastEdge = { lat: 47.145, lon: 9.541 };
    await renderEditor({ areaId: ownArea.id });

    await tapMap(besideEastEdge);

    expect(listDraftCorners(ownArea.id)[2]).toEqual(besideEastEdge);
  });
});

describe('a draft', () => {
  it('is not made by looking through an area’s steps', async () => {
    await renderEditor({ areaId: ownArea.id });
    await pressButton('Next: entrances');
    await pressButton('Next: details');

    expect(await screen.findByDisplayValue(ownArea.name)).toBeOnTheScreen();
    expect(countDrafts()).toBe(0);
  });

  it('is resumed after closing the editor, and can then be discarded', async () => {
    await renderEditor({ start: START });
    await tapMap(CORNERS[0]);
    await pressButton('Close');
    act(() => navigationRef.navigate('AreaEditor', { start: START }));
    expect(await screen.findByText('1 corner')).toBeOnTheScreen();

    await pressButton('Start again');
    await pressButton('Discard draft');

    expect(await screen.findByText('No corners yet')).toBeOnTheScreen();
  });

  it('gains another member’s new entrance when a save is refused over it', async () => {
    const { api } = await renderEditor({ areaId: ownArea.id });
    await tapMap({ lat: 47.145, lon: 9.541 });
    await pressButton('Next: entrances');
    await pressButton('Next: details');
    api.updateArea.mockRejectedValue(createRuleError('geometry', 'Entrance “Stile” is stranded'));
    api.getArea.mockResolvedValue({
      ...ownArea,
      entrances: [...ownArea.entrances, createEntrance({ label: 'Stile' })],
    });

    await pressButton('Save area');
    await screen.findByText(/is stranded/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Stile' })).toBeOnTheScreen();
  });
});

it('goes to the previous step on the system’s back action', async () => {
  await renderEditor({ areaId: ownArea.id });
  await pressButton('Next: entrances');
  await layOutMap();

  act(() => navigationRef.goBack());

  expect(await screen.findByText('1 of 3 · Outline')).toBeOnTheScreen();
});

describe('saving', () => {
  it('shows a refusal and keeps the draft', async () => {
    await saveNewArea({ createArea: () => Promise.reject(createRateLimitError('newAreas', 60)) });

    expect(await screen.findByText(/^You can add 100 areas a day/)).toBeOnTheScreen();
    expect(useDraftStore.getState().drafts[NEW_AREA_KEY].details.name).toBe('Mill Wood');
  });

  it('lets the member open a possible duplicate', async () => {
    await saveNewArea({ createArea: () => Promise.reject(createDuplicateError([ownArea])) });

    await pressButton(/^Castle Beechwood/);

    expect(await screen.findByText(ownArea.description)).toBeOnTheScreen();
  });
});

it('says why an area cannot be deleted, and stays on it', async () => {
  const error = createConflictError('has_comments', 'Other members have commented');
  const api = { getArea: async () => ownArea, deleteArea: () => Promise.reject(error) };
  await renderApp({ user, api, route: { name: 'AreaDetail', params: { areaId: ownArea.id } } });

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete area');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('AreaDetail');
});
