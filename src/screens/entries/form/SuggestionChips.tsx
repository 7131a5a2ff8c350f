import { use, type ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormContext } from '../../../components/form/formContext';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  /** The field's text, which is not suggested again. */
  value: string;
  onSelect: (suggestion: string) => void;
  /** Chips before the suggestions. */
  children?: ReactNode;
}

export function SuggestionChips({ suggestions, value, onSelect, children }: SuggestionChipsProps) {
  const { isReadOnly } = use(FormContext);
  const shownSuggestions = isReadOnly ? [] : suggestions.filter((text) => text !== value);
  if (shownSuggestions.length === 0 && !children) return null;
  return (
    <ChipRow>
      {children}
      {shownSuggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ChipRow>
  );
}
