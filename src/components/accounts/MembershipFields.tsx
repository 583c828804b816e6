import { FormSelectField, FormTextField } from '@/components/ui';
import { membershipFieldLimits } from '@/utils/accountSchemas';
import { organizationTypeLabels } from '@/utils/organizations';

const ORGANIZATION_TYPE_OPTIONS = Object.entries(organizationTypeLabels).map(([value, label]) => ({
  value,
  label,
}));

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
