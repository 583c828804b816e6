import { screen } from '@testing-library/react-native';

import { listProfileMedia } from '@/api/generated';
import { buildPickedMedia, MEGABYTE } from '@tests/support/factories/media';
import { press } from '@tests/support/interactions';
import { createStudent } from '@tests/support/realServer/accounts';
import { renderRealApp } from '@tests/support/renderRealApp';

describe('Acceptance check 4: upload size limit', () => {
  it('rejects a 600 MB video with a size message', async () => {
    const student = await createStudent();
    const app = await renderRealApp({ account: student });
    app.adapters.cameraRoll.setNextMedia(buildPickedMedia({ sizeBytes: 600 * MEGABYTE }));
    app.navigate('Media');

    await press('Add your first item');
    await press('Camera roll');

    expect(await screen.findByText(/Videos can be up to 500 MB/)).toBeOnTheScreen();
    expect(app.adapters.uploader.transfers).toEqual([]);
    const library = await listProfileMedia({
      client: student.client,
      path: { profile_id: student.profileId },
    });
    expect(library.data.items).toEqual([]);
  });
});
