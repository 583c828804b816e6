import type { FormikContextType } from 'formik';

import { Banner } from '../states/Banner';

type SubmissionState = Pick<FormikContextType<unknown>, 'submitCount' | 'isValid'>;

/** For a pinned footer, since the invalid field can be scrolled out of view. */
export function FieldErrorsBanner({ form }: { form: SubmissionState }) {
  if (form.submitCount === 0 || form.isValid) return null;
  return <Banner tone="danger" message="Not saved yet. Check the marked fields." />;
}
