import { use, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { FormContext } from '../../../components/form/formContext';
import { TextField } from '../../../components/form/TextField';
import { spacing } from '../../../theme';

type FieldName = 'station' | 'provider';

interface SuggestedTextFieldProps {
  name: FieldName;
  label: string;
  suggestions: readonly string[];
  /** Chips before the suggestions. */
  children?: ReactNode;
}

/** An optional name in the enclosing `FormProvider`, with chips under it that fill it in. */
export function SuggestedTextField({
  name,
  label,
  suggestions,
  children,
}: SuggestedTextFieldProps) {
  const { isReadOnly } = use(FormContext);
  const form = useFormContext<Record<FieldName, string>>();
  const value = useWatch({ control: form.control, name });
  const shownSuggestions = isReadOnly ? [] : suggestions.filter((text) => text !== value);

  return (
    <View style={styles.group}>
      <TextField form={form} name={name} label={label} isOptional autoCapitalize="words" />
      <ChipRow>
        {children}
        {shownSuggestions.map((text) => (
          <Chip
            key={text}
            label={text}
            onPress={() => form.setValue(name, text, { shouldDirty: true })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
