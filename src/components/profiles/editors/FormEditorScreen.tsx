import type { FormikValues } from 'formik';
import type { PropsWithChildren } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ProfileDetail, SectionName } from '@/api/generated';
import { Banner, Button, ErrorBanner, FieldErrorsBanner, Form } from '@/components/ui';
import { useIsReadOnly } from '@/hooks/profiles/useProfile';
import { isConflictError } from '@/hooks/profiles/useSaveSection';
import type { SectionFormState } from '@/hooks/profiles/useSectionForm';

import { EditorScreen } from './EditorScreen';

interface FormEditorScreenProps<Values extends FormikValues> extends PropsWithChildren {
  title: string;
  profile: ProfileDetail;
  section: SectionName;
  state: SectionFormState<Values>;
}

export function FormEditorScreen<Values extends FormikValues>({
  state: { form, discardDraft },
  children,
  ...screenProps
}: FormEditorScreenProps<Values>) {
  const isReadOnly = useIsReadOnly(screenProps.profile);

  const footer = (
    <>
      {isConflictError(form.submitError) ? (
        <Banner
          tone="warning"
          message={getErrorMessage(form.submitError)}
          actionLabel="Use theirs"
          onAction={discardDraft}
        />
      ) : (
        <ErrorBanner error={form.submitError} />
      )}
      <FieldErrorsBanner form={form} />
      <Button label="Save" onPress={form.submitForm} isDisabled={isReadOnly} />
    </>
  );

  return (
    <EditorScreen {...screenProps} footer={footer}>
      <Form form={form}>{children}</Form>
    </EditorScreen>
  );
}
