import { act, screen, waitFor } from '@testing-library/react-native';

import type { Me, MediaResponse } from '@/api/generated';
import { buildMediaItem } from '@tests/support/factories/media';
import { buildStudent } from '@tests/support/factories/users';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

interface Options {
  user?: Me;
  /** These belong to the user's first student. */
  items?: Partial<MediaResponse>[];
}

export async function renderMediaScreen({ user = buildStudent(), items = [] }: Options = {}) {
  const server = createFakeServer();
  const [{ profileId }] = user.students;
  server.state.media.items = items.map((fields) => buildMediaItem({ profileId, ...fields }));
  server.stub('GET /profiles/:id/media', ({ params, state }) => ({
    items: state.media.items.filter((item) => item.profileId === params.id),
    photoMediaId: null,
  }));

  const app = await renderApp({ user, server });
  app.navigate('Media');
  await screen.findByText(/of 40 items|Video, recordings, images and PDFs/);

  async function waitForTransfer(index = 0) {
    await waitFor(() => expect(app.adapters.uploader.transfers[index]).toBeDefined());
    return app.adapters.uploader.transfers[index];
  }

  /** Lets a transfer reach the fake server. */
  async function completeTransfer(index = 0) {
    const { request, respond } = await waitForTransfer(index);
    const size = app.adapters.uploader.storedFiles.get(request.uploadId)?.sizeBytes;
    const { status, body } = await server.handle({
      requestLine: 'POST /media',
      query: {},
      body: { ...request.fields, file: { size } },
      token: request.headers.Authorization.replace('Bearer ', ''),
    });
    await act(async () => respond({ status, body: JSON.stringify(body) }));
  }

  return { ...app, waitForTransfer, completeTransfer };
}
