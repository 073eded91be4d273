import { movePoint } from '@ferngate/domain/geometry';
import type { User } from '@ferngate/domain/schemas/account';
import { screen } from '@testing-library/react-native';
import { NetworkError } from '@/lib/errors';
import { tapMap } from './support/editor-steps';
import { createArea, createEntrance, createUser } from './support/fixtures';
import { fillField } from './support/form-steps';
import { pressButton, renderApp } from './support/render';

const author = createUser();
const area = createArea({ authorId: author.id });
const [northGate] = area.entrances;

function renderEditor(entranceId?: string, user: User = author) {
  const route = { name: 'EntranceEditor', params: { areaId: area.id, entranceId } } as const;
  return renderApp({ user, route, api: { getArea: async () => area } });
}

it('blocks an entrance 800 m outside the outline', async () => {
  await renderEditor();

  await tapMap(movePoint(northGate, 800, 0));

  expect(screen.getByText('800 m from the outline')).toBeOnTheScreen();
  expect(screen.getByText('An entrance must be within 500 m of the outline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save entrance' })).toBeDisabled();
});

it('moves an entrance to typed coordinates', async () => {
  const { api } = await renderEditor(northGate.id);
  api.updateEntrance.mockResolvedValue(northGate);

  await pressButton('Enter coordinates');
  await fillField('Coordinates', '47.14, 9.535');
  await pressButton('Place on the map');
  await pressButton('Save entrance');

  await screen.findByText('Entrance saved');
  expect(api.updateEntrance).toHaveBeenCalledWith(northGate.id, {
    lat: 47.14,
    lon: 9.535,
    label: 'North gate',
    kind: 'gate',
  });
});

it('updates the stored entrance when a changed one is sent after a lost response', async () => {
  const { api } = await renderEditor();
  api.createEntrance.mockRejectedValue(new NetworkError('timeout'));
  await tapMap(area.centroid);
  await pressButton('Save entrance');
  await screen.findByText(/taking too long/);
  const stored = createEntrance(api.createEntrance.mock.lastCall?.[1]);
  api.createEntrance.mockResolvedValue(stored);
  api.updateEntrance.mockResolvedValue(stored);

  await fillField('Label (optional)', 'Stile');
  await pressButton('Save entrance');

  await screen.findByText(/^Entrance added/);
  expect(api.updateEntrance).toHaveBeenCalledWith(
    stored.id,
    expect.objectContaining({ label: 'Stile' })
  );
});

it('asks before discarding a typed label', async () => {
  await renderEditor();
  await fillField('Label (optional)', 'Stile');

  await pressButton('Close');

  expect(await screen.findByText('Discard what you wrote?')).toBeOnTheScreen();
});

it('offers a moderator only the removal of someone else’s entrance', async () => {
  await renderEditor(northGate.id, createUser({ role: 'moderator' }));

  expect(await screen.findByRole('button', { name: 'Remove entrance' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save entrance' })).toBeNull();
});

it('says so when the entrance no longer exists', async () => {
  await renderEditor(createEntrance().id);

  expect(await screen.findByText('This entrance was removed')).toBeOnTheScreen();
});
