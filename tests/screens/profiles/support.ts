import type { ManagedStudent } from '@/api/generated';
import { addProfile, type SectionOverrides } from '@tests/support/factories/profiles';
import { buildManagedStudent, buildParent, buildStudent } from '@tests/support/factories/users';
import { openTab, press } from '@tests/support/interactions';
import { createFakeServer, renderApp } from '@tests/support/renderApp';

export const SAVE_ROUTE = 'PATCH /profiles/:id/sections/:name';

interface ProfileOptions {
  student?: Partial<ManagedStudent>;
  sections?: SectionOverrides;
  isParent?: boolean;
}

/** Starts on Home. `profile` is the server's copy. */
export async function renderFamilyApp({ student, sections, isParent }: ProfileOptions = {}) {
  const user = isParent ? buildParent([buildManagedStudent(student)]) : buildStudent(student);
  const server = createFakeServer();
  server.stub('GET /profiles/:id/media', () => ({ items: [], photoMediaId: null }));
  const profile = addProfile(server, user.students[0], sections);
  profile.canChangeBirthDate = user.role === 'parent' && profile.canEdit;
  return { ...(await renderApp({ user, server })), profile };
}

export async function renderProfileTab(options?: ProfileOptions) {
  const app = await renderFamilyApp(options);
  await openTab('Profile');
  return app;
}

/** Opens the Profile tab's row that starts with `title`. */
export async function renderSection(title: string, options?: ProfileOptions) {
  const app = await renderProfileTab(options);
  await press(new RegExp(`^${title}`));
  return app;
}
