import { createContext, useContext, type Provider } from 'react';

/** Creates a context whose hook throws when it is used outside its provider. */
export function createRequiredContext<Value>(
  providerName: string,
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${providerName} is missing above this component`);
    return value;
  }
  return [Context.Provider, useValue];
}
