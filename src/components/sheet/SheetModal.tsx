import type { ReactNode } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { motion } from '../../theme/motion';

export interface SheetModalProps {
  isOpen: boolean;
  title: string;
  onRequestClose: () => void;
  /** Called once the sheet has slid away and another modal can be presented. */
  onDismissed: () => void;
  children: ReactNode;
}

/** The native modal around a sheet. It stays presented during the closing animation. */
export function SheetModal({
  isOpen,
  title,
  onRequestClose,
  onDismissed,
  children,
}: SheetModalProps): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  const wasShownRef = useRef(false);

  const dismissModal = useEffectEvent(() => {
    // UIKit dismisses asynchronously, and refuses to present another modal until it has finished.
    if (Platform.OS === 'ios' && wasShownRef.current) {
      setIsVisible(false);
    } else {
      onDismissed();
    }
  });

  useEffect(() => {
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => dismissModal(), motion.sheet.duration);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isVisible}
      onShow={() => (wasShownRef.current = true)}
      // A sheet that was reopened during its dismissal is presented again.
      onDismiss={isOpen ? () => setIsVisible(true) : onDismissed}
      onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
