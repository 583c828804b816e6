import { randomUUID } from 'node:crypto';

import type { ApplicationResponse, Outreach } from '@/api/generated';
import type { FakeServer } from '@dev/fakeServer';

export function buildApplication(fields: Partial<ApplicationResponse> = {}): ApplicationResponse {
  return {
    id: randomUUID(),
    schoolName: 'Lakeview College',
    status: 'interested',
    contactName: '',
    contactEmail: null,
    notes: '',
    shareLink: null,
    ...fields,
  };
}

export function buildOutreach(fields: Partial<Outreach> = {}): Outreach {
  return { applications: [], recommendations: [], shareBlocker: null, ...fields };
}

export function stubOutreachRoutes(server: FakeServer): void {
  server.stub('GET /profiles/:id/outreach', () => buildOutreach());
  server.stub('GET /profiles/:id/views', () => ({ weeks: [], organizations: [] }));
}
