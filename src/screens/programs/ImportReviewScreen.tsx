import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import type { PickedFile } from '@/adapters/filePicker';
import { ImportReview } from '@/components/programs/import/ImportReview';
import { useToast } from '@/components/ui';
import { usePickRosterFile } from '@/hooks/programs/useRosterFiles';

export function ImportReviewScreen({ route }: StaticScreenProps<{ file: PickedFile }>) {
  const toast = useToast();
  const pickRosterFile = usePickRosterFile();
  const [file, setFile] = useState(route.params.file);

  async function changeFile() {
    try {
      setFile((await pickRosterFile()) ?? file);
    } catch (error) {
      toast.showError(error);
    }
  }

  // Edits and defaults belong to one file, so a new file starts a new review.
  return <ImportReview key={file.uri} file={file} onChangeFile={changeFile} />;
}
