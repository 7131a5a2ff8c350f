import { useEffect, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { TRANSITION_MS } from '../../theme';
import { Text } from '../Text';

/** The heading of a sheet or dialog, which takes the screen reader's focus when it opens. */
export function ModalTitle({ title, style }: { title: string; style?: StyleProp<ViewStyle> }) {
  const { screenReader } = useServices();
  const heading = useRef<View>(null);

  useEffect(() => {
    // A view can take the focus only once the entering transition has brought it on screen.
    const timeout = setTimeout(() => {
      if (heading.current) screenReader.focusView(heading.current);
    }, TRANSITION_MS);
    return () => clearTimeout(timeout);
  }, [screenReader]);

  return (
    <View ref={heading} accessible role="heading" style={style}>
      <Text variant="subheading" maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
    </View>
  );
}
