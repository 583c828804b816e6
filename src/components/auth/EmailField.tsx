import type { ComponentProps } from 'react';

import { FormTextField } from '@/components/ui';

export function EmailField(props: Omit<ComponentProps<typeof FormTextField>, 'name'>) {
  return (
    <FormTextField
      name="email"
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...props}
    />
  );
}
