import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useRequiredContext } from '@/utils/useRequiredContext';

import { Button } from '../basics/Button';
import { Text } from '../basics/Text';

const MAX_HEIGHT_FRACTION = 0.8;

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingPrompt extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const DISCARD_CHANGES_PROMPT: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [prompts, setPrompts] = useState<PendingPrompt[]>([]);
  const currentPrompt = prompts.at(0);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPrompts((queue) => [...queue, { ...options, resolve }]));
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    currentPrompt?.resolve(isConfirmed);
    setPrompts((queue) => queue.filter((prompt) => prompt !== currentPrompt));
  }

  return (
    <ConfirmContext value={confirm}>
      <View collapsable={false} className="flex-1" aria-hidden={Boolean(currentPrompt)}>
        {children}
      </View>
      {currentPrompt && <ConfirmDialog options={currentPrompt} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps {
  options: ConfirmOptions;
  onAnswer: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ options, onAnswer }: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
  const { height: windowHeight } = useWindowDimensions();
  // On iOS, Paper resolves a percentage against the dialog's own height, which clips the message.
  const maxHeight = windowHeight * MAX_HEIGHT_FRACTION;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={{ margin: 24, maxHeight, boxShadow: 'none' }}
      >
        <View
          role="alertdialog"
          aria-label={title}
          className="shrink gap-5 rounded-card border border-outline bg-surface p-6"
        >
          <ScrollView contentContainerClassName="gap-2">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <View className="gap-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}
