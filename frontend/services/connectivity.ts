import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/types/api';

const FIRST_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 10_000;

/**
 * Online means that our server responds. The phone's own view of its network cannot tell a captive
 * portal or a dead server from a working connection, so GET /health decides.
 */
export interface Connectivity {
  state: StoreApi<{ isOnline: boolean }>;
  markOnline(): void;
  /** Checks now, and keeps checking while the server does not respond. */
  probe(): Promise<void>;
  /** Stops checking until the next `probe`. */
  pause(): void;
}

export function createConnectivity(api: Api): Connectivity {
  const state = createStore(() => ({ isOnline: true }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_PROBE_DELAY_MS;
  let currentProbe: Promise<boolean> | undefined;

  function pause(): void {
    clearTimeout(timer);
    currentProbe = undefined;
    delayMs = FIRST_PROBE_DELAY_MS;
  }

  function markOnline(): void {
    pause();
    if (!state.getState().isOnline) state.setState({ isOnline: true });
  }

  async function probe(): Promise<void> {
    if (currentProbe) return;
    clearTimeout(timer);
    const startedProbe = api.checkHealth();
    currentProbe = startedProbe;
    const isHealthy = await startedProbe;
    if (currentProbe !== startedProbe) return;
    if (isHealthy) return markOnline();

    currentProbe = undefined;
    timer = setTimeout(probe, delayMs);
    delayMs = Math.min(MAX_PROBE_DELAY_MS, delayMs * 2);
    if (state.getState().isOnline) state.setState({ isOnline: false });
  }

  return { state, markOnline, probe, pause };
}
