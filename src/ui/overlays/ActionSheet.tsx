import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/theme/tokens';
import { ModalCard, type OverlayProps } from './ModalCard';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set it on every action of a single-choice menu. */
  selected?: boolean;
  disabled?: boolean;
  /** Called after `onClose`, once the sheet has left the screen, so it may open another overlay. */
  onPress: () => void;
};

type ActionSheetProps = OverlayProps & {
  actions: readonly SheetAction[];
  cancelLabel: string;
};

export function ActionSheet({
  actions,
  cancelLabel,
  ...overlayProps
}: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction) {
    overlayProps.onClose();
    action.onPress();
  }

  return (
    <ModalCard
      {...overlayProps}
      renderBody={runAfterDismissal => (
        <View style={styles.actions}>
          {actions.map(action => (
            <ListRow
              key={action.label}
              role={action.selected === undefined ? 'button' : 'radio'}
              aria-checked={action.selected}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              disabled={action.disabled}
              showChevron={false}
              trailing={action.selected && <Icon icon={Check} color="accentText" />}
              onPress={() => runAfterDismissal(() => runAction(action))}
            />
          ))}
        </View>
      )}
      renderFooter={() => (
        <Button label={cancelLabel} variant="inset" size="medium" onPress={overlayProps.onClose} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
