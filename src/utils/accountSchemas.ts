import { z } from 'zod';

import { zMembershipApplication, zParentOnboarding } from '@/api/generated/zod.gen';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email.')
  .pipe(z.email('That doesn’t look like an email address.'));

export const emailFormSchema = z.object({ email: emailSchema });

const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .pipe(zParentOnboarding.shape.displayName);

export const nameFormSchema = z.object({ displayName: displayNameSchema });

export const MAX_NAME_LENGTH = zParentOnboarding.shape.displayName.maxLength ?? undefined;

const { organizationName, organizationType, title, staffUrl } = zMembershipApplication.shape;

export const membershipFieldLimits = {
  organizationName: organizationName.maxLength ?? undefined,
  title: title.maxLength ?? undefined,
  staffUrl: staffUrl.maxLength ?? undefined,
};

export const membershipSchema = z.object({
  organizationName: z.string().trim().min(1, 'Enter your organization.').pipe(organizationName),
  organizationType: z.enum(organizationType.options, 'Choose a type.'),
  title: z.string().trim().min(1, 'Enter your title.').pipe(title),
  staffUrl: z
    .string()
    .trim()
    .min(1, 'Add a link to a page that lists you.')
    // Few people type the scheme on a phone.
    .transform((url) => (url.includes('://') ? url : `https://${url}`))
    .pipe(z.httpUrl('Enter a web address, like lakeview.edu/staff.')),
});
