import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import { durations, spacing } from '@/theme';
import { playSuccessHaptic } from '@/utils/haptics';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TONE_ICONS } from '../states/Banner';

const DISPLAY_DURATIONS_MS = { success: 3000, info: 4000, danger: 6000 };
const ACTION_DISPLAY_DURATION_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  tone: keyof typeof DISPLAY_DURATIONS_MS;
  message: string;
  action?: ToastAction;
}

interface ToastControls {
  showSuccess: (message: string, action?: ToastAction) => void;
  showInfo: (message: string) => void;
  /** Takes the text to show, or an error to describe with `getErrorMessage`. */
  showError: (messageOrError: unknown) => void;
}

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showSuccess: (message, action) => {
        playSuccessHaptic();
        setToast({ tone: 'success', message, action });
      },
      showInfo: (message) => setToast({ tone: 'info', message }),
      showError: (error) =>
        setToast({
          tone: 'danger',
          message: typeof error === 'string' ? error : getErrorMessage(error),
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATIONS_MS[toast.tone];
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { tone, message, action } = toast;
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.fade)}
      exiting={FadeOutUp.duration(durations.fade)}
      style={{
        position: 'absolute',
        top: insets.top + 8,
        left: spacing.gutter,
        right: spacing.gutter,
      }}
    >
      <View className="flex-row items-center rounded-poster border border-inputOutline/50 bg-surface">
        <Pressable
          role="alert"
          onPress={onDismiss}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3"
        >
          <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
          <Text variant="bodyMedium" className="flex-1">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}
