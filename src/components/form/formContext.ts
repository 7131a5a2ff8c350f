import { createContext } from 'react';
import type { View } from 'react-native';

interface FormContextValue {
  isReadOnly: boolean;
  scrollToField?: (field: View) => void;
}

/** Provided by `FormScreen`. Fields also work without it. */
export const FormContext = createContext<FormContextValue>({ isReadOnly: false });
