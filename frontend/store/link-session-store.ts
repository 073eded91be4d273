import { create } from 'zustand';

interface LinkSessionState {
  /**
   * The session began with an e-mail link or code during this run of the app, so the server may
   * still accept a new password without the current one.
   */
  isLinkSession: boolean;
}

export const useLinkSessionStore = create<LinkSessionState>(() => ({ isLinkSession: false }));

export function setLinkSession(isLinkSession: boolean): void {
  useLinkSessionStore.setState({ isLinkSession });
}
