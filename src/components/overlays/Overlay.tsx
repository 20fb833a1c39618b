import type { PropsWithChildren } from 'react';
import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { Backdrop } from './Backdrop';
import { Portal } from './Portal';

/** The modal layer that sheets and dialogs share. */
export function Overlay({ onDismiss, children }: PropsWithChildren<{ onDismiss: () => void }>) {
  // Runs before `children` mount in the host, so a field with `autoFocus` keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Backdrop onDismiss={onDismiss} />
      {children}
    </Portal>
  );
}
