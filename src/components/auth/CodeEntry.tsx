import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import { Button, ErrorBanner, IconTile, Text, useToast } from '@/components/ui';
import { useCountdown } from '@/hooks/useCountdown';
import { formatDuration } from '@/utils/numbers';

import { CODE_LENGTH, CodeInput, extractCode } from './CodeInput';

export const RESEND_DELAY_SECONDS = 30;

interface CodeEntryProps {
  email: string;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

/** Collects the code that was emailed to `email`, and submits it on the last digit. */
export function CodeEntry({ email, onVerify, onResend }: CodeEntryProps) {
  const toast = useToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    mutationFn: (completeCode: string) => onVerify(completeCode),
    // After any other failure the code may still be right, so it stays for a retry.
    onError: (error) => getErrorCode(error) === 'invalid_code' && setCode(''),
  });
  const isCodeWrong = getErrorCode(verification.error) === 'invalid_code';

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verification.mutate(newCode);
    else verification.reset();
  }

  async function pasteCode() {
    const pastedCode = extractCode(await Clipboard.getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else toast.showInfo('Copy the code from your email first.');
  }

  async function resendCode() {
    try {
      await onResend();
      changeCode('');
      restart();
      toast.showSuccess('We sent you a new code.');
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <View className="gap-5">
      <View className="items-center gap-2">
        <IconTile icon="mail-unread" size={64} />
        <Text role="heading" variant="title" align="center">
          Check your email
        </Text>
        <Text color="textMuted" align="center">
          Enter the 6-digit code we sent to{'\n'}
          <Text variant="bodyStrong">{email}</Text>
        </Text>
      </View>

      <View className="gap-2">
        <CodeInput value={code} onChange={changeCode} hasError={isCodeWrong} />
        {isCodeWrong ? (
          <Text role="alert" variant="caption" color="danger" align="center">
            {getErrorMessage(verification.error)}
          </Text>
        ) : (
          <ErrorBanner error={verification.error} />
        )}
      </View>

      <View className="gap-1">
        <Button
          label={verification.isError && !isCodeWrong ? 'Try again' : 'Continue'}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <View className="flex-row flex-wrap items-center justify-between">
          <Button
            label="Paste"
            icon="clipboard-outline"
            variant="text"
            size="small"
            onPress={pasteCode}
          />
          {remainingSeconds > 0 ? (
            <Text color="textMuted" className="px-4">
              Resend in {formatDuration(remainingSeconds)}
            </Text>
          ) : (
            <Button label="Resend code" variant="text" size="small" onPress={resendCode} />
          )}
        </View>
      </View>

      <Text variant="caption" color="textMuted" align="center">
        Nothing yet? Look in your spam folder. Some school accounts block outside mail.
      </Text>
    </View>
  );
}
