import type { PropsWithChildren } from 'react';
import { useState } from 'react';

import type { Confirm, ConfirmRequest } from './ConfirmDialog';
import { ConfirmContext, ConfirmDialog } from './ConfirmDialog';
import { PortalHost } from './Portal';
import type { ToastOptions } from './Toast';
import { Toast, ToastContext } from './Toast';
import { type ToastClearance, ToastClearanceContext } from './toastClearance';
import { SummaryThemeProvider } from '../../theme';

/**
 * Hosts sheets, dialogs and toasts in the root view. A screen with a native modal presentation
 * would cover them on iOS, so the navigator inside must push every screen.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [clearances, setClearances] = useState<ToastClearance[]>([]);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);

  const requestConfirmation: Confirm = (options) =>
    new Promise((resolve) => {
      const onAnswer = (isConfirmed: boolean) => {
        setConfirmRequest(null);
        resolve(isConfirmed);
      };
      setConfirmRequest({ ...options, onAnswer });
    });

  return (
    <ToastContext value={setToast}>
      <ConfirmContext value={requestConfirmation}>
        <ToastClearanceContext value={setClearances}>
          <PortalHost>
            {children}
            {confirmRequest && <ConfirmDialog {...confirmRequest} />}
          </PortalHost>
        </ToastClearanceContext>
        {toast && (
          <SummaryThemeProvider>
            <Toast toast={toast} clearances={clearances} onDismiss={() => setToast(null)} />
          </SummaryThemeProvider>
        )}
      </ConfirmContext>
    </ToastContext>
  );
}
