import { useFormik, type FormikHelpers, type FormikValues, getIn } from 'formik';
import type { z } from 'zod';

import { getFieldErrors } from '@/api/errors';
import { createFormValidator } from '@/utils/forms';

interface ZodFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  enableReinitialize?: boolean;
  /** Receives the parsed values. A rejection keeps the draft and is shown to the user. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => Promise<unknown>;
}

/**
 * `useFormik` with a zod schema. The server's field errors appear beside their fields, and any
 * other failure becomes `submitError`.
 */
export function useZodForm<Values extends FormikValues, Output>({
  schema,
  onSubmit,
  ...formikOptions
}: ZodFormOptions<Values, Output>) {
  const form = useFormik<Values>({
    ...formikOptions,
    validate: createFormValidator(schema),
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        const fieldErrors = Object.entries(getFieldErrors(error)).filter(
          ([path]) => getIn(values, path) !== undefined,
        );
        fieldErrors.forEach(([path, message]) => helpers.setFieldError(path, message));
        if (fieldErrors.length === 0) helpers.setStatus(error);
      }
    },
  });

  const submitError: unknown = form.status;
  return { ...form, submitError };
}
