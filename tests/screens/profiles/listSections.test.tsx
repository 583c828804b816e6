import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeServer';
import { fillField, pickDate, press } from '@tests/support/interactions';

import { renderSection, SAVE_ROUTE } from './support';

function buildAward(title: string) {
  return { id: randomUUID(), title, year: 2026 };
}

function buildLink() {
  return { id: randomUUID(), title: 'Full match', url: 'https://hudl.com/v/1', host: 'hudl.com' };
}

async function saveItem() {
  await press('Save');
  await screen.findByText('Saved');
}

test('an added award appears in the list', async () => {
  await renderSection('Awards');

  await press('Add award');
  await fillField('Award', 'All-State');
  await saveItem();

  expect(screen.getByRole('button', { name: /All-State/ })).toBeOnTheScreen();
});

test('an edit replaces only that item', async () => {
  const items = [buildAward('MVP'), buildAward('Captain')];
  const { profile } = await renderSection('Awards', { sections: { awards: { items } } });

  await press(/MVP/);
  await fillField('Year', '2025');
  await saveItem();

  expect(profile.sections.awards.items).toEqual([{ ...items[0], year: 2025 }, items[1]]);
});

test('an item is deleted after confirmation', async () => {
  const items = [buildAward('MVP')];
  await renderSection('Awards', { sections: { awards: { items } } });

  await press(/MVP/);
  await press('Delete award');
  await screen.findByText('Delete this award?');
  await press('Delete');

  expect(await screen.findByText('No awards yet')).toBeOnTheScreen();
});

test('saving again after a conflict keeps both people’s items', async () => {
  const { profile } = await renderSection('Awards');
  await press('Add award');
  await fillField('Award', 'Mine');
  profile.sections.awards = { version: 1, items: [buildAward('Theirs')] };
  await press('Save');
  await screen.findByText(/Someone else just changed this section/);

  await saveItem();

  expect(profile.sections.awards.items.map(({ title }) => title)).toEqual(['Theirs', 'Mine']);
});

test('the server’s error for the item appears beside its field', async () => {
  const items = [buildAward('MVP')];
  const { server } = await renderSection('Awards', { sections: { awards: { items } } });
  const fields = { 'items.1.title': 'contains_contact_details' };
  server.stub(SAVE_ROUTE, () => new FakeApiError(422, 'invalid_input', { fields }).response);

  await press('Add award');
  await fillField('Award', 'Call 512-555-0142');
  await press('Save');

  expect(await screen.findByText(/leave out email addresses/)).toBeOnTheScreen();
});

test('a full list names its limit and disables adding', async () => {
  const items = Array.from({ length: 200 }, () => buildAward('MVP'));

  await renderSection('Awards', { sections: { awards: { items } } });

  expect(await screen.findByText(/This list holds 200/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add award')).toBeDisabled();
});

test('a suggested stat is saved with its unit', async () => {
  const { profile } = await renderSection('Stats');

  await press('Add stat');
  await press('Save rate');
  await fillField('Result', '84');
  await press('Feature it', 'switch');
  await saveItem();

  expect(profile.sections.stats.items).toMatchObject([
    { label: 'Save rate (%)', value: '84', featured: true },
  ]);
});

test('an event is saved at the chosen local time', async () => {
  const { profile } = await renderSection('Schedule');

  await press('Add event');
  await fillField('Event', 'Showcase');
  await pickDate('Starts', '2040-03-14T10:30');
  await saveItem();

  const [{ startsAt }] = profile.sections.schedule.items;
  expect(new Date(startsAt)).toEqual(new Date(2040, 2, 14, 10, 30));
});

describe('film links', () => {
  test('a link typed without a scheme is saved as https', async () => {
    const { profile } = await renderSection('Media');

    await press('Add link');
    await fillField('Title', 'Full match');
    await fillField('Link', 'youtube.com/@maya/videos');
    await saveItem();

    expect(profile.sections.media.items[0].url).toBe('https://youtube.com/@maya/videos');
  });

  test('an http link is refused', async () => {
    await renderSection('Media');

    await press('Add link');
    await fillField('Link', 'http://example.com/film');
    await press('Save');

    expect(await screen.findByText('Paste a link that starts with https://')).toBeOnTheScreen();
  });

  test('a sixth link is not offered', async () => {
    await renderSection('Media', {
      sections: { media: { items: Array.from({ length: 5 }, buildLink) } },
    });

    expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add link' })).toBeNull();
  });
});
