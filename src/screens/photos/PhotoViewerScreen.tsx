import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { ThemeProvider } from '../../theme';
import { ZoomableImage } from './ZoomableImage';

export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>) {
  const title = useTranslation().t('photos.viewerTitle');
  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      <Screen
        layout="fixed"
        width="wide"
        header={<ScreenHeader title={title} onClose={() => navigation.goBack()} />}
      >
        <ZoomableImage uri={route.params.uri} label={title} />
      </Screen>
    </ThemeProvider>
  );
}
