import { updateBioSection } from '@/api/generated';
import { FormTextField } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/profiles/useProfile';
import { useSectionForm } from '@/hooks/profiles/useSectionForm';
import { bioSchema } from '@/services/profiles/sectionSchemas';
import { getMaxLength } from '@/utils/textSchemas';

import { FormEditorScreen } from './FormEditorScreen';
import type { EditorProps } from './types';

const INPUT_HEIGHT = 220;

export function BioEditor({ title, profile, focus }: EditorProps) {
  const isReadOnly = useIsReadOnly(profile);
  const state = useSectionForm({
    profile,
    section: 'bio',
    schema: bioSchema,
    savedValues: { bio: profile.sections.bio.bio },
    request: updateBioSection,
  });

  return (
    <FormEditorScreen title={title} profile={profile} section="bio" state={state}>
      <FormTextField
        name="bio"
        label="Your story"
        placeholder="What do you love about it? What are you working on? What’s next?"
        hint="No emails or phone numbers."
        multiline
        maxLength={getMaxLength(bioSchema.shape.bio)}
        autoFocus={focus === 'bio'}
        editable={!isReadOnly}
        style={{ minHeight: INPUT_HEIGHT }}
      />
    </FormEditorScreen>
  );
}
