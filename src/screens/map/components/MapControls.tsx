import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAP_MODES, MAP_VIEWS, type MapMode, type MapView } from '@/screens/map/mapOptions';
import { Row } from '@/ui/layout/Row';
import { SegmentedControl } from '@/ui/SegmentedControl';

type MapControlsProps = {
  view: MapView;
  mode: MapMode;
  onViewChange: (view: MapView) => void;
  onModeChange: (mode: MapMode) => void;
};

export function MapControls({
  view,
  mode,
  onViewChange,
  onModeChange,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <SegmentedControl
        label={t('map.viewLabel')}
        variant="inverse"
        options={MAP_VIEWS.map(value => ({ value, label: t(`map.view.${value}`) }))}
        value={view}
        onChange={onViewChange}
        style={styles.views}
      />
      <SegmentedControl
        label={t('map.modeLabel')}
        options={MAP_MODES.map(value => ({ value, label: t(`map.mode.${value}`) }))}
        value={mode}
        onChange={onModeChange}
        style={styles.modes}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Three segments need their minimum touch targets, so only the modes may shrink.
  views: { flexGrow: 1 },
  modes: { flexGrow: 1, flexShrink: 1 },
});
