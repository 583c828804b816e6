import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import type { ProfileView } from '@/api/generated';
import { buildProfileView } from '@tests/support/factories/profiles';
import { press } from '@tests/support/interactions';

import { renderProfileTab } from './support';

async function renderPreview(fields?: Partial<ProfileView>) {
  const { server } = await renderProfileTab();
  server.stub('GET /profiles/:id/view', () => buildProfileView(fields));
  await press('Preview');
  await screen.findByText('Soccer · Austin, TX');
}

test('shows the GPA with its original scale', async () => {
  await renderPreview({ gpa: 4.4, gpaScale: 5 });

  expect(screen.getByText('4.40')).toBeOnTheScreen();
  expect(screen.getByText('GPA / 5.0')).toBeOnTheScreen();
});

test('says that a private profile is not visible yet', async () => {
  await renderPreview();

  expect(screen.getByText(/Recruiters can’t see this yet/)).toBeOnTheScreen();
});

test('groups stats by season', async () => {
  const statLines = ['Fall 2026', 'Fall 2025', 'Fall 2026'].map((season) => ({
    id: randomUUID(),
    season,
    label: 'Goals',
    value: '3',
    featured: false,
  }));

  await renderPreview({ statLines });

  const headings = screen.getAllByText(/^Fall/).map(({ props }) => props.children);
  expect(headings).toEqual(['Fall 2026', 'Fall 2025']);
});

test('a long list expands on request', async () => {
  const awards = Array.from({ length: 9 }, () => ({ id: randomUUID(), title: 'MVP', year: 2026 }));
  await renderPreview({ awards });

  await press('Show all 9');

  expect(screen.getAllByText('MVP')).toHaveLength(9);
});

test('a film link names its host and opens outside the app', async () => {
  const link = { id: randomUUID(), title: 'Match', url: 'https://hudl.com/v/1', host: 'hudl.com' };
  await renderPreview({ filmLinks: [link] });

  await press('Match, opens hudl.com outside Marquee');

  expect(Linking.openURL).toHaveBeenCalledWith(link.url);
});
