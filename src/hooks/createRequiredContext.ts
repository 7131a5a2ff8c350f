import { createContext, use } from 'react';

/** Returns a context and a hook that throws when the context has no provider. */
export function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider above this component.`);
    return value;
  }
  return [context, useValue] as const;
}
