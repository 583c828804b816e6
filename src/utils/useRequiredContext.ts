import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws when no provider is mounted above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${providerName} is not mounted above this component.`);
  return value;
}
