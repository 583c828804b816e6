import type { OrganizationType } from '@/api/generated';
import { FormSelectField, FormTextField } from '@/components/ui';
import { membershipFieldLimits } from '@/utils/accountSchemas';

const ORGANIZATION_TYPE_OPTIONS: { value: OrganizationType; label: string }[] = [
  { value: 'college', label: 'College or university' },
  { value: 'school', label: 'School' },
  { value: 'district', label: 'School district' },
  { value: 'club', label: 'Club or studio' },
  { value: 'company', label: 'Company' },
];

/** The fields of `membershipSchema`. Render inside a `Form`. */
export function MembershipFields() {
  return (
    <>
      <FormTextField
        name="organizationName"
        label="Organization"
        placeholder="Your college, school or club"
        autoCapitalize="words"
        maxLength={membershipFieldLimits.organizationName}
      />
      <FormSelectField name="organizationType" label="Type" options={ORGANIZATION_TYPE_OPTIONS} />
      <FormTextField
        name="title"
        label="Your title"
        placeholder="Head coach, director…"
        maxLength={membershipFieldLimits.title}
      />
      <FormTextField
        name="staffUrl"
        label="Staff page"
        placeholder="lakeview.edu/staff"
        hint="A page on your organization’s site that lists you."
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={membershipFieldLimits.staffUrl}
      />
    </>
  );
}
