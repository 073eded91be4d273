import type { LatLon } from '@ferngate/domain/schemas/common';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PaperView } from '@/components/map/paper-view';
import { flushEffects } from './render';

export async function layOutMap() {
  const layout = { width: 390, height: 500 };
  fireEvent(await screen.findByTestId('map-surface'), 'layout', { nativeEvent: { layout } });
  await flushEffects();
}

export async function tapMap(...positions: LatLon[]) {
  await layOutMap();
  for (const position of positions) {
    await act(async () => screen.UNSAFE_getByType(PaperView).props.onPress(position));
  }
}
