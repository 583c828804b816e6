import { getIn, setIn, type FormikErrors } from 'formik';
import type { ZodType } from 'zod';

/** Adapts `schema` to Formik's `validate` option. Each field reports its first issue. */
export function createFormValidator<Values>(
  schema: ZodType,
): (values: Values) => FormikErrors<Values> {
  return (values) => {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = issue.path.join('.');
      if (!getIn(errors, path)) errors = setIn(errors, path, issue.message);
    }
    return errors;
  };
}
