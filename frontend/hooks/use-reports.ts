import type { ReportCreate } from '@ferngate/domain/schemas/moderation';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { useDependencies } from './use-dependencies';

export function useSendReport(): (report: ReportCreate) => Promise<void> {
  const { api } = useDependencies();
  const queryClient = useQueryClient();
  return async (report) => {
    await api.createReport(report);
    // This report may be the one that hides the comment.
    if (report.targetType === 'comment')
      void queryClient.invalidateQueries({ queryKey: queryKeys.allComments });
  };
}
