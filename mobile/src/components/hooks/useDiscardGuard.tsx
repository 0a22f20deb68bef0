import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import DiscardSheet from '../common/DiscardSheet';

type DiscardGuard = {
  /** Render this inside the form. */
  discardSheet: ReactNode;
  /** Leaves without confirmation, after a save or delete. */
  closeForm: () => void;
};

/** Asks for confirmation before a form with `hasChanges` is removed from the stack. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) =>
    isClosingRef.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    discardSheet: blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    closeForm: () => {
      isClosingRef.current = true;
      navigation.goBack();
    },
  };
}
