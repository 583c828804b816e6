import { randomUUID } from 'node:crypto';

import type { TaskResponse } from '@/api/generated';

export function buildTask(fields: Partial<TaskResponse> = {}): TaskResponse {
  return {
    id: randomUUID(),
    profileId: randomUUID(),
    templateCode: 'write_bio',
    applicationId: null,
    stage: 'prepare',
    title: 'Write your bio',
    dueDate: null,
    status: 'todo',
    doneAt: null,
    changedAt: null,
    notes: '',
    guidance: 'Three or four sentences are plenty.',
    section: 'bio',
    linkLabel: null,
    linkUrl: null,
    ...fields,
  };
}
