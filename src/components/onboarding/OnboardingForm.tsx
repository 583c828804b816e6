import { useNavigation } from '@react-navigation/native';
import type { FormikContextType } from 'formik';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import {
  Button,
  ErrorBanner,
  FieldErrorsBanner,
  Form,
  Screen,
  Text,
  TextLink,
} from '@/components/ui';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

interface OnboardingFormProps<Values> extends PropsWithChildren {
  form: FormikContextType<Values> & { submitError: unknown };
  title: string;
  heading: string;
  introduction: string;
  submitLabel: string;
}

export function OnboardingForm<Values>(props: OnboardingFormProps<Values>) {
  const { form, title, heading, introduction, submitLabel, children } = props;
  const navigation = useNavigation();
  useUnsavedChangesGuard(form.dirty);

  return (
    <Screen
      header="back"
      title={title}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <FieldErrorsBanner form={form} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="textMuted">{introduction}</Text>
      </View>
      <Form form={form}>{children}</Form>
      <View className="mt-auto items-center pt-2">
        <Text variant="caption" color="textMuted" align="center">
          By continuing, you agree to our terms and privacy notice.
        </Text>
        <View className="flex-row gap-6">
          <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
          <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        </View>
      </View>
    </Screen>
  );
}
