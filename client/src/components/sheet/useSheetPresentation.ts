import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import { hideBottomToast } from '../toast';

interface PresentationProps {
  ref: RefObject<BottomSheetModal | null>;
  onDismiss: () => void;
}

/** Ties the library's imperative modal to a component: it is presented on mount and dismissed on unmount. */
export function useSheetPresentation(onClose: () => void): PresentationProps {
  const ref = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = ref.current;
    Keyboard.dismiss();
    hideBottomToast();
    modal?.present();
    return () => {
      // Unmounting alone leaves a sheet in its portal if that sheet has not started to open yet.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  // onDismiss also fires after the exit animation of an unmounted sheet, when another sheet may be open.
  function closeIfMounted(): void {
    if (ref.current) onClose();
  }

  return { ref, onDismiss: closeIfMounted };
}
