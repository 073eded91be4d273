import type {
  MergeCandidate,
  MergeRequest,
  MergeResult,
} from '@ferngate/domain/schemas/moderation';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { refreshArea } from '@/services/area-cache';
import { runAsMember } from '@/services/require-member';
import { useDependencies } from './use-dependencies';

type MergePair = Pick<MergeRequest, 'sourceId' | 'survivorId'>;

// A merge cannot be undone, so it is never decided on a cached response.
const UNCACHED = { staleTime: 0, gcTime: 0 };

export function useMergeCandidates(areaId: string): UseQueryResult<MergeCandidate[]> {
  const { api } = useDependencies();
  return useQuery({
    ...UNCACHED,
    queryKey: ['merge-candidates', areaId],
    queryFn: () => api.listMergeCandidates(areaId),
  });
}

export function useMergePreview(pair: MergePair): UseQueryResult<MergeResult> {
  const { api } = useDependencies();
  return useQuery({
    ...UNCACHED,
    queryKey: ['merge-preview', pair],
    queryFn: () => api.mergeAreas({ ...pair, preview: true }),
  });
}

export function useMerge(onMerged: () => void): UseMutationResult<unknown, Error, MergePair> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (pair: MergePair) =>
      runAsMember(async () => {
        await api.mergeAreas(pair);
        onMerged();
        void refreshArea(pair.sourceId);
        void refreshArea(pair.survivorId);
      }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.moderation }),
  });
}
