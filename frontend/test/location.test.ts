import * as Location from 'expo-location';
import { LOCATION_TIMEOUT_MS, refreshPosition, requestPosition } from '@/services/location';
import { usePositionStore } from '@/store/position-store';

const location = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true } as Location.LocationPermissionResponse;
const DENIED = { status: 'denied', granted: false } as Location.LocationPermissionResponse;
const PENDING_PROMISE = new Promise<never>(() => undefined);

function createLocation(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

async function requestPositionUntilTimeout() {
  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  usePositionStore.setState(usePositionStore.getInitialState());
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.getCurrentPositionAsync.mockReturnValue(PENDING_PROMISE);
  location.getLastKnownPositionAsync.mockResolvedValue(createLocation(47, 9));
});

describe('requestPosition', () => {
  it('prefers the current position, even at 0, 0', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(createLocation(0, 0));

    expect(await requestPosition()).toEqual({ status: 'found', position: { lat: 0, lon: 0 } });
  });

  it('reports a denied permission', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await requestPosition()).toEqual({ status: 'denied' });
  });

  it('uses the last known position after the timeout', async () => {
    expect(await requestPositionUntilTimeout()).toMatchObject({ position: { lat: 47, lon: 9 } });
  });

  it('uses the last known position when location services fail', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));

    expect(await requestPosition()).toMatchObject({ position: { lat: 47, lon: 9 } });
  });

  it('ends at the timeout when no call ever returns', async () => {
    location.getLastKnownPositionAsync.mockReturnValue(PENDING_PROMISE);

    expect(await requestPositionUntilTimeout()).toEqual({ status: 'unavailable' });
  });

  it('stores the position when permission is granted after the timeout', async () => {
    location.requestForegroundPermissionsAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 2 * LOCATION_TIMEOUT_MS, GRANTED))
    );
    location.getCurrentPositionAsync.mockResolvedValue(createLocation(50, 8));
    await requestPositionUntilTimeout();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

    expect(usePositionStore.getState().position).toEqual({ lat: 50, lon: 8 });
  });

  it('keeps the stored position after a movement of a few metres', async () => {
    usePositionStore.setState({ position: { lat: 50, lon: 8 } });
    location.getCurrentPositionAsync.mockResolvedValue(createLocation(50.00005, 8));
    await requestPosition();

    expect(usePositionStore.getState().position).toEqual({ lat: 50, lon: 8 });
  });
});

describe('refreshPosition', () => {
  it('does not ask again for a denied permission', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    await refreshPosition();

    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
