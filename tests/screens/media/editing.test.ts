import { screen, waitFor } from '@testing-library/react-native';

import type { FakeServer } from '@dev/fakeServer';
import type { RoutePattern } from '@dev/fakeServer/http';
import { buildManagedStudent, buildParent } from '@tests/support/factories/users';
import { fillField, press, waitUntilGone } from '@tests/support/interactions';

import { renderMediaScreen } from './renderMediaScreen';

function stubItemUpdates(server: FakeServer) {
  server.stub('PATCH /media/:id', ({ state, body }) => Object.assign(state.media.items[0], body));
}

function waitForRequestBody(server: FakeServer, route: RoutePattern, body: unknown) {
  return waitFor(() => expect(server.listRequests(route)).toMatchObject([{ body }]));
}

describe('Editing media', () => {
  it('renames an item', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Clip' }] });
    stubItemUpdates(server);

    await press('Options for Clip');
    await press('Rename');
    await fillField('Title', 'State final');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Play State final' })).toBeOnTheScreen();
  });

  it('features an item', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Clip' }] });
    stubItemUpdates(server);

    await press('Options for Clip');
    await press('Feature it');

    expect(await screen.findByText('Featured')).toBeOnTheScreen();
  });

  it('moves an item past its visible neighbor, skipping a featured one', async () => {
    const { server } = await renderMediaScreen({
      items: [{ title: 'First' }, { featured: true }, { title: 'Last' }],
    });
    const [first, featured, last] = server.state.media.items.map(({ id }) => id);
    server.stub('PUT /profiles/:id/media/order', () => undefined);

    await press('Options for Last');
    await press('Move up');

    await waitForRequestBody(server, 'PUT /profiles/:id/media/order', {
      mediaIds: [last, featured, first],
    });
  });

  it('sets an image as the profile photo', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Headshot', kind: 'image' }] });
    server.stub('PUT /profiles/:id/photo', () => undefined);

    await press('Options for Headshot');
    await press('Use as profile photo');

    const mediaId = server.state.media.items[0].id;
    await waitForRequestBody(server, 'PUT /profiles/:id/photo', { mediaId });
  });

  it('deletes an item after confirmation', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Clip' }] });

    await press('Options for Clip');
    await press('Delete');
    await screen.findByText('Delete “Clip”?');
    await press('Delete');

    await waitUntilGone('Clip');
    expect(server.state.media.items).toEqual([]);
  });

  it('reports a change that the server refused', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Clip' }] });
    server.stubError('PATCH /media/:id', 500, 'internal_error');

    await press('Options for Clip');
    await press('Feature it');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });

  it('gives a view-only parent no editing controls', async () => {
    const user = buildParent([buildManagedStudent({ canEdit: false })]);

    await renderMediaScreen({ user, items: [{ title: 'Clip' }] });

    expect(screen.queryAllByRole('button', { name: /Add media|Options for/ })).toEqual([]);
  });
});
