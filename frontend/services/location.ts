import { measureDistanceM } from '@ferngate/domain/geometry';
import * as Location from 'expo-location';
import { usePositionStore, type PositionResult } from '@/store/position-store';

export const LOCATION_TIMEOUT_MS = 10_000;
/** A smaller movement keeps the stored position, so that GPS jitter does not restart the search. */
const MIN_MOVEMENT_M = 25;

let pendingRequest: Promise<PositionResult> | null = null;

function toResult({ coords }: Location.LocationObject): PositionResult {
  return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
}

function getStoredResult(): PositionResult {
  const { position } = usePositionStore.getState();
  return position ? { status: 'found', position } : { status: 'unavailable' };
}

function storeResult(result: PositionResult): void {
  const previous = usePositionStore.getState().position;
  const next = result.status === 'found' ? result.position : null;
  const isUnmoved = previous && next && measureDistanceM(previous, next) < MIN_MOVEMENT_M;
  usePositionStore.setState({ status: result.status, position: isUnmoved ? previous : next });
}

async function readLastKnownPosition(): Promise<PositionResult> {
  const location = await Location.getLastKnownPositionAsync().catch(() => null);
  return location ? toResult(location) : getStoredResult();
}

function locateDevice(mayShowUserSettingsDialog: boolean): Promise<PositionResult> {
  let timeoutResult = getStoredResult();

  async function readCurrentPosition(): Promise<PositionResult> {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return { status: 'denied' };
    // Read in advance, because this call too may never return.
    const lastKnownResult = readLastKnownPosition();
    void lastKnownResult.then((result) => (timeoutResult = result));
    // Without `maximumAge`, a browser answers with its first position for ever.
    const options = { mayShowUserSettingsDialog, accuracy: Location.Accuracy.High, maximumAge: 0 };
    return Location.getCurrentPositionAsync(options).then(toResult, () => lastKnownResult);
  }

  return new Promise((resolve) => {
    const timer = setTimeout(() => settleRequest(timeoutResult), LOCATION_TIMEOUT_MS);
    // An answer after the timeout is still stored: the permission dialog may have been open.
    function settleRequest(result: PositionResult): void {
      clearTimeout(timer);
      storeResult(result);
      resolve(result);
    }
    void readCurrentPosition().catch(getStoredResult).then(settleRequest);
  });
}

/**
 * Asks for permission and the position, and stores the result. After `LOCATION_TIMEOUT_MS`, or on
 * a failure, it uses the last known position. Concurrent calls share one request. Never rejects.
 */
export function requestPosition({ isSilent = false } = {}): Promise<PositionResult> {
  usePositionStore.setState({ isLocating: true });
  pendingRequest ??= locateDevice(!isSilent).finally(() => {
    pendingRequest = null;
    usePositionStore.setState({ isLocating: false });
  });
  return pendingRequest;
}

/** Updates the stored position if that takes no dialog. */
export async function refreshPosition(): Promise<void> {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  if (permission?.granted) await requestPosition({ isSilent: true });
}
