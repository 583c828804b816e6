import type { FormikContextType } from 'formik';

import { Button } from '../basics/Button';
import { Form } from '../fields/Form';
import { ErrorBanner } from '../states/Banner';
import { DISCARD_CHANGES_PROMPT, useConfirm } from './ConfirmProvider';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps<Values> extends Omit<SheetProps, 'footer' | 'canSwipeToClose'> {
  form: FormikContextType<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The failure of the last submission, shown above the submit button. */
  error?: unknown;
}

/** A sheet that asks before discarding edits. The caller closes it after a successful submit. */
export function FormSheet<Values>({
  form,
  submitLabel,
  isDestructive = false,
  error,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values>) {
  const confirm = useConfirm();

  async function handleClose() {
    if (form.dirty && !(await confirm(DISCARD_CHANGES_PROMPT))) return;
    form.resetForm();
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={() => void handleClose()}
      canSwipeToClose={!form.dirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Form form={form}>{children}</Form>
    </Sheet>
  );
}
