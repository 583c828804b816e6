import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  isOptional?: boolean;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  className?: string;
}

interface FieldFrameProps extends PropsWithChildren<Partial<FieldProps>> {
  counter?: string;
}

/** The label above a control, and its error, hint and counter below. */
export function FieldFrame({
  label,
  error,
  hint,
  counter,
  isOptional = false,
  isLabelHidden = false,
  className = '',
  children,
}: FieldFrameProps) {
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && !isLabelHidden ? (
        <View className="flex-row items-baseline gap-2">
          <Text variant="bodyMedium" className="shrink">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textMuted">
              Optional
            </Text>
          )}
        </View>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View className="flex-row items-start gap-1.5">
          {error ? <Icon name="alert-circle" size={16} color="danger" /> : null}
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textMuted'}
            className="flex-1"
          >
            {error || hint}
          </Text>
          {counter ? (
            <Text variant="caption" color="textMuted">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

export function getInputBoxClassName(state: { hasError: boolean; isActive: boolean }): string {
  const validBorder = state.isActive ? 'border-accentText' : 'border-inputOutline';
  const border = state.hasError ? 'border-danger' : validBorder;
  return `min-h-[52px] flex-row items-center rounded-input border bg-surface ${border}`;
}
