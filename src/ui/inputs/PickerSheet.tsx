import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Dialog } from '@/ui/overlays/Dialog';
import type { OverlayProps } from '@/ui/overlays/ModalCard';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { fontFamily, radius, size, spacing, typography } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

type PickerSheetProps<Value> = OverlayProps & {
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Called with the chosen value on confirmation, before `onClose`. */
  onChange: (value: Value) => void;
  confirmLabel: string;
  cancelLabel: string;
};

/** Shows a wheel on iOS, and a field that opens the system's list dialog on Android. */
export function PickerSheet<Value extends string | number>({
  options,
  value,
  onChange,
  confirmLabel,
  cancelLabel,
  onClose,
  ...overlayProps
}: PickerSheetProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Value>();

  function handleClose() {
    setDraft(undefined);
    onClose();
  }

  function handleConfirm() {
    onChange(draft ?? value);
    handleClose();
  }

  return (
    <Dialog
      {...overlayProps}
      onClose={handleClose}
      buttons={[
        { label: cancelLabel, onPress: handleClose },
        { label: confirmLabel, onPress: handleConfirm },
      ]}
    >
      <View style={Platform.OS !== 'ios' && styles.field}>
        <Picker
          testID="picker"
          accessibilityLabel={overlayProps.title}
          prompt={overlayProps.title}
          mode="dialog"
          selectedValue={draft ?? value}
          // The index preserves the type of the value, which the native wheel may stringify.
          onValueChange={(_value, index) => setDraft(options[index]?.value)}
          dropdownIconColor={colors.textSecondary}
          style={Platform.OS !== 'ios' && styles.fieldText}
          itemStyle={styles.wheelItem}
        >
          {options.map(option => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceSubtle,
  },
  fieldText: {
    minHeight: size.buttonLarge,
    borderWidth: 0,
    backgroundColor: 'transparent',
    color: colors.textPrimary,
    fontFamily: fontFamily.semiBold,
    fontSize: typography.headline.fontSize,
  },
  wheelItem: { color: colors.textPrimary },
}));
