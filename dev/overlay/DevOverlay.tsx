import { NotificationBanner } from './NotificationBanner';
import { SignInShortcut } from './SignInShortcut';
import { SystemBars } from './SystemBars';
import { useThemeSwap } from './useThemeSwap';
import { selectSessionStatus } from '../../src/api/sessionSlice';
import { useAppSelector } from '../../src/store/hooks';
import { frameMode } from '../browser/phoneFrame';
import { useObservable } from '../fakes/Observable';
import { DevMenu } from '../menu/DevMenu';

/** Everything that the dev entry point draws over the app. */
export function DevOverlay() {
  const mode = useObservable(frameMode);
  const sessionStatus = useAppSelector(selectSessionStatus);
  useThemeSwap();
  if (mode === 'screenshot') return <SystemBars />;

  return (
    <>
      {mode === 'window' && <SystemBars />}
      {sessionStatus === 'signedOut' && <SignInShortcut />}
      {sessionStatus === 'signedIn' && <DevMenu isInStatusBar={mode === 'window'} />}
      <NotificationBanner />
    </>
  );
}
