import { useState } from 'react';

export interface Confirmation {
  openDialog: () => void;
  /** Spread these into `ConfirmDialog`. */
  dialogProps: {
    isVisible: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    onHidden: () => void;
  };
}

/**
 * Runs `action` once the host has confirmed it and the dialog is hidden. `action` may therefore
 * navigate: iOS cannot pop a screen that presents a modal.
 */
export function useConfirmation(action: () => void): Confirmation {
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');
  return {
    openDialog: () => setStep('confirming'),
    dialogProps: {
      isVisible: step === 'confirming',
      onConfirm: () => setStep('confirmed'),
      onCancel: () => setStep('idle'),
      onHidden: () => {
        if (step !== 'confirmed') return;
        setStep('idle');
        action();
      },
    },
  };
}
