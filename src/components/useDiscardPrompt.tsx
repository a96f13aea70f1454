import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DiscardChangesDialog } from './DiscardChangesDialog';

type DiscardPrompt = {
  /** Render it in the screen. */
  discardDialog: ReactElement;
  /** Goes back without the question, after a save or a deletion. */
  leaveScreen: () => void;
};

/** Asks before a close button, a swipe or Android's back button drops unsaved changes. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    // The question belongs over the changes, and iOS presents no dialog from a covered screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

  return {
    discardDialog: (
      <DiscardChangesDialog
        visible={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    leaveScreen() {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
