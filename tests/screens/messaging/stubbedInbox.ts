import { randomUUID } from 'node:crypto';

import type { ContactRequestResponse, Me, MessageResponse, NewMessage } from '@/api/generated';
import type { FakeServer } from '@dev/fakeServer';
import { buildContactRequest } from '@dev/fakeServer/routes/messaging';
import { buildPage } from '@tests/support/factories/pages';
import { buildRecruiter, buildStudent } from '@tests/support/factories/users';
import { createFakeSockets } from '@tests/support/fakeSockets';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

export const recruiter = buildRecruiter();
export const student = buildStudent({ visibility: 'recruiters' });

export function buildRequest(fields: Partial<ContactRequestResponse> = {}): ContactRequestResponse {
  return buildContactRequest(recruiter, student.students[0], fields);
}

/** One request, with stubs that serve it and store its messages. */
export class StubbedInbox {
  readonly server: FakeServer = createFakeServer();
  readonly request: ContactRequestResponse;
  /** Newest first. */
  readonly messages: MessageResponse[] = [];

  constructor(
    private readonly viewer: Me,
    requestFields: Partial<ContactRequestResponse> = { status: 'accepted' },
  ) {
    const { server } = this;
    const request = (this.request = buildRequest(requestFields));
    server.state.messaging.requests.push(request);

    server.stub('GET /inbox/summary', () => ({
      unreadMessageCount: request.unreadCount,
      pendingRequestCount: Number(request.status === 'pending' && viewer !== recruiter),
      latest: request.unreadCount > 0 || request.status === 'pending' ? request : null,
    }));
    server.stub('GET /threads', () => buildPage(request.status === 'accepted' ? [request] : []));
    server.stub('GET /requests', ({ query: { status = request.status } }) =>
      buildPage(status === request.status ? [request] : []),
    );
    server.stub('GET /requests/:id', () => request);
    server.stub('GET /requests/:id/messages', () => buildPage(this.messages));
    server.stub('PUT /requests/:id/read', () => void (request.unreadCount = 0));
    this.acceptMessages();
  }

  acceptMessages(): void {
    this.server.stub('POST /requests/:id/messages', ({ body }) => {
      const { id, body: text } = body as NewMessage;
      return this.addMessage(this.viewer, text, id);
    });
  }

  addMessage(sender: Me, body: string | null, id: string = randomUUID()): MessageResponse {
    const message: MessageResponse = {
      id,
      requestId: this.request.id,
      sequence: this.messages.length + 1,
      senderId: sender.id,
      senderRole: sender.role ?? 'student',
      senderFirstName: sender.displayName.split(' ')[0],
      body,
      sentAt: new Date().toISOString(),
    };
    this.messages.unshift(message);
    return message;
  }

  async renderApp() {
    const { createSocket, getLatestSocket } = createFakeSockets();
    const app = await renderApp({
      user: this.viewer,
      server: this.server,
      adapters: { createSocket },
    });
    return { ...app, getLatestSocket };
  }

  async renderThread() {
    const app = await this.renderApp();
    app.navigate('Thread', { requestId: this.request.id });
    return app;
  }
}
