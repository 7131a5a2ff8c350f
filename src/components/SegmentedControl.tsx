import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useLayout } from '../theme';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** Up to five short options across the full width. With large text they become chips, which wrap. */
export function SegmentedControl<Value extends string>(props: ChipGroupProps<Value>) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  if (isCompact) return <ChipGroup {...props} />;

  const { label, options, value, onChange, isDisabled = false } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.icon && styles.iconSegment,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <Text
              variant={option.icon ? 'small' : 'body'}
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { backgroundColor: colors.background },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.input - TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  iconSegment: { gap: spacing.xs, paddingHorizontal: 0, paddingTop: 10, paddingBottom: 6 },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
}));
