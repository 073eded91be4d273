import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { AdSlot } from '@/components/ads/ad-slot';
import type { AdBannerProps } from '@/types/ad-banner';
import { renderApp, renderInScreen } from './support/render';

function LoadedBanner({ onLoad, onError }: AdBannerProps) {
  useEffect(() => onLoad(), [onLoad]);
  return <Text onPress={onError}>Banner</Text>;
}

function ThrowingBanner(): never {
  throw new Error('Banner failed to render');
}

test('renders nothing when no banner is handed in', async () => {
  await renderInScreen(<AdSlot />);
  expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
});

test('hides the banner until it has loaded', async () => {
  await renderInScreen(<AdSlot />, { AdBanner: () => <Text>Banner</Text> });
  expect(screen.getByText('Banner', { includeHiddenElements: true })).not.toBeVisible();
});

test('collapses when the banner reports an error', async () => {
  await renderInScreen(<AdSlot />, { AdBanner: LoadedBanner });

  fireEvent.press(screen.getByText('Banner'));

  expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
});

test('collapses and keeps the screen when the banner throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderInScreen(
    <>
      <Text>Content</Text>
      <AdSlot />
    </>,
    { AdBanner: ThrowingBanner }
  );

  expect(screen.getByText('Content')).toBeVisible();
  expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  consoleError.mockRestore();
});

test.each([
  ['Search', 1],
  ['Map', 1],
  ['Favourites', 1],
  ['Profile', 0],
] as const)('the %s tab has %d banners', async (tab, expected) => {
  await renderApp({ tab, AdBanner: LoadedBanner });
  expect(screen.queryAllByText('Banner')).toHaveLength(expected);
});
