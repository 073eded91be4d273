import { createApiClient } from '@/services/api-client';
import type { Api } from '@/types/api';

const BASE_URL = 'https://ferngate.test';
const EMPTY_PAGE = { items: [], nextPage: null };

const DEFAULT_METHODS: Partial<Api> = {
  setToken: () => undefined,
  setListener: () => undefined,
  checkHealth: async () => true,
  searchAreas: async () => EMPTY_PAGE,
  listComments: async () => EMPTY_PAGE,
  listFavourites: async () => [],
};

/** An `Api` of Jest mocks. A method that is neither in `methods` nor a default rejects. */
export function createApiStub(methods: Partial<Api> = {}) {
  const implementations: Record<string, unknown> = { ...DEFAULT_METHODS, ...methods };
  const mocks = Object.keys(createApiClient(BASE_URL)).map((name) => {
    const implementation = implementations[name];
    return [
      name,
      jest.fn((...args) =>
        typeof implementation === 'function'
          ? implementation(...args)
          : Promise.reject(new Error(`Api.${name} is not stubbed`))
      ),
    ];
  });
  return { ...Object.fromEntries(mocks), baseUrl: BASE_URL } as jest.Mocked<Api>;
}
