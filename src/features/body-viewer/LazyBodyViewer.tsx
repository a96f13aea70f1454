import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { LoadingState } from '@/ui/LoadingState';
import { layout } from '@/ui/theme/tokens';
import type { BodyViewerProps } from './BodyViewer';
import type { Viewport } from './orbitCamera';
import { ViewerErrorBoundary } from './ViewerErrorBoundary';

const BodyViewer = lazy(async () => ({ default: (await import('./BodyViewer')).BodyViewer }));

type LazyBodyViewerProps = Omit<BodyViewerProps, 'viewport'> & {
  /** Called when the model cannot be loaded or drawn. */
  onFailure: () => void;
};

/** Fills the page's free height and its gutters. Evaluates three when it first mounts. */
export function LazyBodyViewer({ onFailure, ...viewerProps }: LazyBodyViewerProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Viewport>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can measure as empty.
    if (width > 0 && height > 0) {
      setViewport({ width: Math.floor(width), height: Math.floor(height) });
    }
  }

  return (
    <View testID="body-viewer" onLayout={handleLayout} style={styles.viewer}>
      <ViewerErrorBoundary onFailure={onFailure}>
        <Suspense fallback={<LoadingState label={t('bodyViewer.loading')} />}>
          {viewport && <BodyViewer viewport={viewport} {...viewerProps} />}
        </Suspense>
      </ViewerErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flexGrow: 1, marginHorizontal: -layout.screenPadding },
});
