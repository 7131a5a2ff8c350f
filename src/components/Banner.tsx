import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, typography, useTheme, type Tone } from '../theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces `message` when it appears, for the outcome of something the user did. */
  isAlert?: boolean;
  /** Links under the message. Not for use with `onPress`. */
  actions?: readonly ButtonAction[];
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' ? 'circle-exclamation' : 'circle-info',
  isAlert = false,
  actions,
  onPress,
}: BannerProps) {
  const { tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(isAlert ? message : undefined);

  const style = [styles.banner, { backgroundColor: tints[tone] }];
  // Centres an icon on the first line of text.
  const { lineHeight } = title === undefined ? typography.caption : typography.body;
  const iconStyle = { height: lineHeight * fontScale };
  const content = (
    <>
      <Icon name={icon} size={14} color={tone} style={iconStyle} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Text role={isAlert ? 'alert' : undefined} variant="caption" color={tone}>
          {message}
        </Text>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="link"
                color={tone}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={12} color={tone} style={iconStyle} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  body: { flex: 1 },
  // A label shorter than the touch target still starts under the message.
  action: { justifyContent: 'flex-start' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
