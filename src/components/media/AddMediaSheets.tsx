import type { Limits } from '@/api/generated';
import { ActionSheet, Banner, Button, Sheet } from '@/components/ui';
import type { AddMediaFlow } from '@/hooks/media/useAddMedia';
import { suggestTitle } from '@/services/media/fileChecks';
import { formatFileSize } from '@/utils/numbers';

import { MAX_TITLE_LENGTH } from './mediaDetailsSchema';
import { UploadDetailsSheet } from './UploadDetailsSheet';

interface AddMediaSheetsProps {
  flow: AddMediaFlow;
  limits: Limits;
  hasFeaturedItem: boolean;
}

export function AddMediaSheets({ flow, limits, hasFeaturedItem }: AddMediaSheetsProps) {
  const { step, replacedItem } = flow;

  switch (step.name) {
    case 'closed':
      return null;
    case 'source':
      return (
        <ActionSheet
          isOpen
          onClose={flow.close}
          title={replacedItem ? 'Choose the file again' : 'Add media'}
          subtitle={`Videos can be up to ${limits.videoDurationSec / 60} minutes and ${formatFileSize(limits.videoBytes)}. We remove location tags.`}
          actions={[
            {
              label: 'Camera roll',
              description: 'Videos and photos',
              icon: 'images',
              onPress: () => flow.pickFile('cameraRoll'),
            },
            {
              label: 'Files',
              description: 'Video, audio, images and PDFs',
              icon: 'folder-open',
              onPress: () => flow.pickFile('files'),
            },
          ]}
        />
      );
    case 'refused':
      return (
        <Sheet
          isOpen
          onClose={flow.close}
          title={step.refusal.title}
          footer={
            step.canChooseAgain ? (
              <Button label="Choose another file" onPress={() => flow.start(replacedItem)} />
            ) : (
              <Button label="OK" onPress={flow.close} />
            )
          }
        >
          <Banner tone="danger" message={step.refusal.message} />
        </Sheet>
      );
    case 'details':
      return (
        <UploadDetailsSheet
          file={step.file}
          kind={step.kind}
          initialDetails={{
            title: replacedItem?.title ?? suggestTitle(step.file.name).slice(0, MAX_TITLE_LENGTH),
            featured: replacedItem?.featured ?? !hasFeaturedItem,
          }}
          onSubmit={flow.submitDetails}
          onClose={flow.close}
        />
      );
  }
}
