import { ApiError } from '@ferngate/domain/errors';

const NETWORK_MESSAGES = {
  timeout: 'This is taking too long. Check your connection and try again',
  unreachable: 'Can’t reach Ferngate. Check your connection and try again',
};

const STORAGE_MESSAGES = {
  full: 'There is no room to save this on your phone. Remove a saved trip and try again',
  failed: 'Couldn’t save this on your phone. Free some space and try again',
};

/** No response of the server's arrived. The request may still have been carried out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: keyof typeof NETWORK_MESSAGES;

  constructor(reason: keyof typeof NETWORK_MESSAGES) {
    super(NETWORK_MESSAGES[reason]);
    this.reason = reason;
  }
}

/** A write to the phone's storage exceeded its quota (`full`) or was rejected (`failed`). */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(reason: keyof typeof STORAGE_MESSAGES, cause?: unknown) {
    super(STORAGE_MESSAGES[reason], { cause });
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns text that is fit to show for anything thrown. */
export function getErrorMessage(error: unknown): string {
  const hasUserMessage =
    error instanceof ApiError || error instanceof NetworkError || error instanceof StorageError;
  return hasUserMessage ? error.message : 'Something went wrong. Try again';
}
