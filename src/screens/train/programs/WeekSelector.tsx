import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { layout, size } from '@/ui/theme/tokens';

type WeekSelectorProps = {
  weekCount: number;
  weekNumber: number;
  onChange: (weekNumber: number) => void;
};

/** Room for the longer label of the selected week. */
const SELECTED_EXTRA_WIDTH = 80;

/** Scrolls when the weeks do not fit at the minimum touch target, and starts at the selected one. */
export function WeekSelector({ weekCount, weekNumber, onChange }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const options = Array.from({ length: weekCount }, (_, index) => index + 1).map(week => ({
    value: week,
    label: week === weekNumber ? t('programs.week', { week }) : String(week),
  }));
  const selectedOffset = Math.max(0, weekNumber - 3) * size.minTouchTarget;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={() => scrollView.current?.scrollTo({ x: selectedOffset, animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        label={t('programs.weekSelector')}
        variant="inverse"
        options={options}
        value={weekNumber}
        onChange={onChange}
        style={[
          styles.control,
          { minWidth: weekCount * size.minTouchTarget + SELECTED_EXTRA_WIDTH },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -layout.screenPadding },
  content: { flexGrow: 1, paddingHorizontal: layout.screenPadding },
  control: { flexGrow: 1 },
});
