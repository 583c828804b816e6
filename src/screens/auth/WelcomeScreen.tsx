import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmailField } from '@/components/auth/EmailField';
import { WelcomeCollage } from '@/components/auth/WelcomeCollage';
import { Banner, Button, ErrorBanner, Form, Logo, Text, TextLink } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useSendSignInCode } from '@/hooks/auth/useSignIn';
import { useZodForm } from '@/hooks/useZodForm';
import { emailFormSchema } from '@/utils/accountSchemas';

/** Keeps the submit button above the keyboard along with the field. */
const KEYBOARD_CLEARANCE = 110;
/** Below this width the headline would break into three lines. */
const NARROW_SCREEN_WIDTH = 360;

export function WelcomeScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const { hasExpired } = useSession();
  const sendCode = useSendSignInCode();

  const form = useZodForm({
    schema: emailFormSchema,
    initialValues: { email: '' },
    async onSubmit({ email }) {
      await sendCode.mutateAsync(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <WelcomeCollage />
      <View className="gap-3 px-6 pb-4">
        <Logo />
        <Text role="heading" variant={windowWidth < NARROW_SCREEN_WIDTH ? 'title' : 'display'}>
          Get seen for{'\n'}what you do best.
        </Text>
        <Text color="textMuted">
          One profile and a clear plan, from first highlight reel to final audition.
        </Text>

        <Form form={form} className="pt-2">
          {hasExpired && (
            <Banner tone="info" message="You were signed out. Sign in again to continue." />
          )}
          <EmailField label="Email" isLabelHidden onSubmitEditing={form.submitForm} />
          <ErrorBanner error={form.submitError} />
          <Button label="Email me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </Form>

        <View className="items-center gap-1">
          <Text variant="caption" color="textMuted" align="center">
            Private until you choose to be found.
          </Text>
          <View className="flex-row gap-6">
            <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
            <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
            <TextLink label="Help" onPress={() => navigation.navigate('Support')} />
          </View>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
