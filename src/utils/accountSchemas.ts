import { z } from 'zod';

import { zMembershipApplication, zParentOnboarding } from '@/api/generated/zod.gen';
import { addUrlScheme, createRequiredTextSchema, getMaxLength } from '@/utils/textSchemas';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an email address.')
  .pipe(z.email('That doesn’t look like an email address.'));

export const emailFormSchema = z.object({ email: emailSchema });

export const nameFormSchema = z.object({
  displayName: createRequiredTextSchema(zParentOnboarding.shape.displayName, 'Enter your name.'),
});

export const MAX_NAME_LENGTH = getMaxLength(zParentOnboarding.shape.displayName);

const { organizationName, organizationType, title, staffUrl } = zMembershipApplication.shape;

export const membershipFieldLimits = {
  organizationName: getMaxLength(organizationName),
  title: getMaxLength(title),
  staffUrl: getMaxLength(staffUrl),
};

export const membershipSchema = z.object({
  organizationName: createRequiredTextSchema(organizationName, 'Enter your organization.'),
  organizationType: z.enum(organizationType.options, 'Choose a type.'),
  title: createRequiredTextSchema(title, 'Enter your title.'),
  staffUrl: z
    .string()
    .trim()
    .min(1, 'Add a link to a page that lists you.')
    .transform(addUrlScheme)
    .pipe(z.httpUrl('Enter a web address, like lakeview.edu/staff.')),
});
