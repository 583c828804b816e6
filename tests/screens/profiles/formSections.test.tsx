import { screen } from '@testing-library/react-native';

import { FakeApiError } from '@dev/fakeServer';
import { fillField, pickDate, press, selectOption } from '@tests/support/interactions';

import { renderProfileTab, renderSection, SAVE_ROUTE } from './support';

const CURRENT_YEAR = new Date().getFullYear();

async function saveForm() {
  await press('Save');
  await screen.findByText('Saved');
}

describe('Basics', () => {
  test('saves positions in the order chosen, and the location', async () => {
    const { profile } = await renderSection('Basics');

    await press('Forward');
    await press('Defender');
    await fillField('City', 'Austin');
    await selectOption('State', 'Texas');
    await saveForm();

    expect(profile.sections.basics).toMatchObject({
      positionOrFocus: ['Forward', 'Defender'],
      city: 'Austin',
      state: 'TX',
    });
  });

  test('saves a position that the catalog lacks', async () => {
    const { profile } = await renderSection('Basics');

    await press('Other');
    await fillField('Position', 'Sweeper');
    await press('Add');
    await screen.findByRole('button', { name: 'Sweeper' });
    await saveForm();

    expect(profile.sections.basics.positionOrFocus).toEqual(['Sweeper']);
  });

  test('a discipline of the other track changes the track and drops the positions', async () => {
    const sections = { basics: { positionOrFocus: ['Forward'] } };
    const { profile } = await renderSection('Basics', { sections });

    await selectOption('Sport or discipline', 'Musical theatre');
    await saveForm();

    expect(profile.sections.basics).toMatchObject({ track: 'creative', positionOrFocus: [] });
  });

  test.each([String(CURRENT_YEAR - 1), '', '20x8'])('refuses the grad year "%s"', async (text) => {
    const { server } = await renderSection('Basics');

    await fillField('Grad year', text);
    await press('Save');

    expect(await screen.findByText(/^Enter a year from/)).toBeOnTheScreen();
    expect(server.listRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('a graduate saves with an unchanged past year', async () => {
    const { profile } = await renderSection('Basics', { student: { gradYear: CURRENT_YEAR - 1 } });

    await fillField('City', 'Austin');
    await saveForm();

    expect(profile.sections.basics.city).toBe('Austin');
  });
});

describe('Academics', () => {
  test.each([
    ['3.75', 3.75],
    ['3,5', 3.5],
    ['', null],
  ])('saves the GPA "%s" as %s', async (text, expectedGpa) => {
    const { profile } = await renderSection('Academics', { sections: { academics: { gpa: 2 } } });

    await fillField('GPA', text);
    await saveForm();

    expect(profile.sections.academics.gpa).toBe(expectedGpa);
  });

  test('refuses a GPA above its scale', async () => {
    await renderSection('Academics');

    await fillField('GPA', '4.2');
    await press('Save');

    expect(await screen.findByText('A GPA can’t be higher than its scale.')).toBeOnTheScreen();
  });

  test('adds one test score and removes another', async () => {
    const sections = { academics: { testScores: [{ name: 'PSAT', score: 1100 }] } };
    const { profile } = await renderSection('Academics', { sections });

    await press('Add SAT');
    await fillField('SAT score', '1280');
    await press('Remove PSAT');
    await saveForm();

    expect(profile.sections.academics.testScores).toEqual([{ name: 'SAT', score: 1280 }]);
  });
});

describe('a refused save', () => {
  test('shows the server’s field error and keeps the draft', async () => {
    const { server } = await renderSection('Bio');
    const fields = { bio: 'contains_contact_details' };
    server.stub(SAVE_ROUTE, () => new FakeApiError(422, 'invalid_input', { fields }).response);

    await fillField('Your story', 'Write to maya@example.com');
    await press('Save');

    expect(await screen.findByText(/leave out email addresses/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Write to maya@example.com')).toBeOnTheScreen();
  });

  async function saveIntoConflict() {
    const app = await renderSection('Bio');
    await fillField('Your story', 'Mine');
    app.profile.sections.bio = { version: 1, bio: 'Theirs' };
    await press('Save');
    await screen.findByText(/Someone else just changed this section/);
    return app;
  }

  test('a conflict keeps the draft and overwrites nothing', async () => {
    const { profile } = await saveIntoConflict();

    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
    expect(profile.sections.bio.bio).toBe('Theirs');
  });

  test('saving again after a conflict stores the draft', async () => {
    const { profile } = await saveIntoConflict();

    await saveForm();

    expect(profile.sections.bio.bio).toBe('Mine');
  });

  test('"Use theirs" after a conflict loads the other version', async () => {
    await saveIntoConflict();

    await press('Use theirs');

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });
});

test('leaving with unsaved edits asks first', async () => {
  await renderSection('Bio');
  await fillField('Your story', 'Half a thought');

  await press('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a parent corrects the birth date', async () => {
  const { server, profile } = await renderProfileTab({ isParent: true });
  server.stub('PUT /profiles/:id/birth-date', ({ body }) => Object.assign(profile, body));
  await press(/^Basics/);

  await press(/^Born/);
  await pickDate('Birth date', '2011-05-06');
  await press('Save birth date');

  expect(await screen.findByText('Born May 6, 2011')).toBeOnTheScreen();
});
