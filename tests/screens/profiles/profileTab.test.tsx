import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { stubProfileRoutes } from '@tests/support/factories/profiles';
import { buildStudent } from '@tests/support/factories/users';
import { openTab, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

import { renderFamilyApp, renderProfileTab, renderSection } from './support';

const CREATIVE = { track: 'creative', discipline: 'musical_theatre' } as const;

describe('the section list', () => {
  test('offers a creative Credits instead of Stats', async () => {
    await renderProfileTab({ student: CREATIVE });

    expect(await screen.findByText('Credits')).toBeOnTheScreen();
    expect(screen.queryByText('Stats')).toBeNull();
  });

  test('keeps Stats for a creative who still has some', async () => {
    const stat = { id: randomUUID(), season: '2026', label: 'Goals', value: '3', featured: false };

    await renderProfileTab({ student: CREATIVE, sections: { stats: { items: [stat] } } });

    expect(await screen.findByText('1 stat')).toBeOnTheScreen();
  });

  test('names what a section still needs', async () => {
    await renderProfileTab();

    expect(await screen.findByText('Add a position and a location')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const user = buildStudent();
    const server = createFakeServer();
    server.stubError('GET /profiles/:id', 404, 'not_found');
    await renderApp({ user, server });
    await openTab('Profile');
    await screen.findByRole('heading', { name: 'Profile' });
    await screen.findByRole('button', { name: 'Retry' });

    stubProfileRoutes(server);
    await press('Retry');

    expect(await screen.findByText('Basics')).toBeOnTheScreen();
  });
});

describe('the completeness card', () => {
  test('opens the field of a missing item', async () => {
    await renderFamilyApp();

    await press('Add GPA');

    expect(await screen.findByLabelText('GPA')).toHaveProp('autoFocus', true);
  });

  test('opens a new credit for a creative', async () => {
    await renderFamilyApp({ student: CREATIVE });

    await press('Add Credit');

    expect(await screen.findByText('New credit')).toBeOnTheScreen();
  });
});

test('the guided prompt opens all tips and the example', async () => {
  await renderSection('Bio');

  await press(/See all soccer tips/);

  expect(await screen.findByText('Second bio tip')).toBeOnTheScreen();
  expect(screen.getByText('An example of bio')).toBeOnTheScreen();
});

describe('read-only access', () => {
  test('a view-only parent has no way to edit', async () => {
    await renderSection('Bio', { isParent: true, student: { canEdit: false } });

    expect(await screen.findByLabelText('Your story')).toHaveProp('editable', false);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('after an offline cold start the cached profile is readable and not editable', async () => {
    const app = await renderProfileTab({ sections: { bio: { bio: 'I love to play.' } } });
    await app.waitUntilCached('I love to play.');
    await app.waitUntilCached('Southwest');
    app.setOnline(false);

    await app.restart();
    await openTab('Profile');
    await press(/^Bio/);

    expect(await screen.findByDisplayValue('I love to play.')).toHaveProp('editable', false);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
