import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { createRequest } from '@/api/generated';
import { getContactStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { zNewContactRequest } from '@/api/generated/zod.gen';
import { useSubmissionId } from '@/hooks/useSubmissionId';
import { useZodForm } from '@/hooks/useZodForm';
import { invalidateRequests } from '@/services/messaging/inboxCache';
import { createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

export const MAX_REQUEST_LENGTH = getMaxLength(zNewContactRequest.shape.message);

const requestSchema = z.object({
  message: createRequiredTextSchema(zNewContactRequest.shape.message, 'Write a short note.'),
});

export function useContactStatus(profileId: string) {
  return useQuery(getContactStatusOptions({ path: { profile_id: profileId } }));
}

export function useContactRequestForm(profileId: string, onSent: () => void) {
  const queryClient = useQueryClient();
  const submissionId = useSubmissionId();

  return useZodForm({
    schema: requestSchema,
    initialValues: { message: '' },
    async onSubmit({ message }, { resetForm }) {
      const details = { profileId, message };
      await createRequest({ body: { id: submissionId.getId(details), ...details } });
      submissionId.reset();
      onSent();
      resetForm();
      await invalidateRequests(queryClient);
    },
  });
}
