import type { Page } from '@ferngate/domain/schemas/common';
import type { CasePage, LogEntry } from '@ferngate/domain/schemas/moderation';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { useDependencies } from './use-dependencies';
import { useMemberPages, type PagedQuery } from './use-member-pages';

export const CASE_LISTS_KEY = [...queryKeys.moderation, 'cases'];

export function useOpenCases(): PagedQuery<CasePage> {
  return useMemberPages([...CASE_LISTS_KEY, 'open'], (api, page) => api.listModerationQueue(page));
}

export function useHiddenCases(): PagedQuery<CasePage> {
  return useMemberPages([...CASE_LISTS_KEY, 'hidden'], (api, page) => api.listHiddenCases(page));
}

export function useModerationLog(): PagedQuery<Page<LogEntry>> {
  return useMemberPages([...queryKeys.moderation, 'log'], (api, page) =>
    api.listModerationLog(page)
  );
}

/** Fetched again each time the calling screen gains focus. */
export function useOpenCaseCount(): number | undefined {
  const { api } = useDependencies();
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: [...queryKeys.moderation, 'count'],
    queryFn: async () => (await api.listModerationQueue(1)).total,
    enabled: isFocused,
    staleTime: 0,
  });
  return data;
}
