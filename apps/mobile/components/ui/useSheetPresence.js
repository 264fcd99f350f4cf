import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSessionStore, useStatusStore } from '../../hooks/useServices';

/** Presents a modal while its component is mounted, and returns its ref. An unlocked one closes for a pressed notification. */
export function useSheetPresence({ isLocked, onClose }) {
  const modalRef = useRef(null);
  const trackOpenSheet = useStatusStore((state) => state.trackOpenSheet);
  const hasPendingLink = useSessionStore((state) => state.pendingLink !== null);
  const closeForLink = useEffectEvent(() => onClose());

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    // Without this call, the library keeps a modal that is unmounted before its first animation, or dragged while it closes.
    return () => modal.dismiss();
  }, []);

  useEffect(() => trackOpenSheet(), [trackOpenSheet]);

  useEffect(() => {
    if (hasPendingLink && !isLocked) {
      closeForLink();
    }
  }, [hasPendingLink, isLocked]);

  return modalRef;
}
