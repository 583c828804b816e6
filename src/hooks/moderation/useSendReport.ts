import { useMutation } from '@tanstack/react-query';

import { createReport, type NewReport } from '@/api/generated';
import { useSubmissionId } from '@/hooks/useSubmissionId';

export function useSendReport() {
  const submissionId = useSubmissionId();
  return useMutation({
    mutationFn: (report: Omit<NewReport, 'id'>) =>
      createReport({ body: { ...report, id: submissionId.getId(report) } }),
    onSuccess: submissionId.reset,
  });
}
