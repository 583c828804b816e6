import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { FAKE_API_URL } from '@dev/fakeServer';
import { press } from '@tests/support/interactions';
import type { FakePlayer } from '@tests/support/mocks/expoVideo';

import { renderMediaScreen } from './renderMediaScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

async function findPlayer(): Promise<FakePlayer> {
  return (await screen.findByTestId('video-view')).props.player;
}

describe('Viewing media', () => {
  it('plays a video from a freshly signed URL', async () => {
    const { server } = await renderMediaScreen({ items: [{ title: 'Clip' }] });
    server.state.media.items[0].streamUrl = '/stream?grant=fresh';

    await press('Play Clip');

    expect(await findPlayer()).toMatchObject({
      source: `${FAKE_API_URL}/stream?grant=fresh`,
      playing: true,
    });
  });

  it('pauses when another screen covers the player', async () => {
    const app = await renderMediaScreen({ items: [{ title: 'Clip' }] });
    await press('Play Clip');
    const player = await findPlayer();

    app.navigate('Support');

    expect(player.playing).toBe(false);
  });

  it('plays again after a playback error and Retry', async () => {
    await renderMediaScreen({ items: [{ title: 'Clip' }] });
    await press('Play Clip');
    const failedPlayer = await findPlayer();
    act(() => failedPlayer.emit('statusChange', { status: 'error' }));

    await press('Retry');

    expect(await findPlayer()).not.toBe(failedPlayer);
  });

  it('pauses a recording', async () => {
    await renderMediaScreen({ items: [{ title: 'Aria', kind: 'audio' }] });
    await press('Play Aria');

    await press('Pause');

    expect((await findPlayer()).playing).toBe(false);
  });

  it('says so when an image fails to load', async () => {
    await renderMediaScreen({ items: [{ title: 'Mural', kind: 'image' }] });
    await press('Open Mural');

    fireEvent(await screen.findByLabelText('Mural'), 'error');

    expect(await screen.findByText('That didn’t open')).toBeOnTheScreen();
  });

  it('opens a PDF in the system viewer', async () => {
    await renderMediaScreen({ items: [{ title: 'Script', kind: 'document', streamUrl: '/pdf' }] });

    await press('Open Script');
    await press('Open PDF');

    expect(openBrowserAsync).toHaveBeenCalledWith(`${FAKE_API_URL}/pdf`);
  });
});
