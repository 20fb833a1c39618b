import { THEMES } from '../../src/theme';
import { Observable } from '../fakes/Observable';

const STATUS_BAR_HEIGHT = 47;
const HOME_INDICATOR_HEIGHT = 34;
const WIDE_WINDOW_QUERY = '(min-width: 600px) and (min-height: 500px)';
const { light, dark } = THEMES;

// react-native-safe-area-context measures the padding of an element that is styled with
// `env(safe-area-inset-*)`. A page cannot set those variables, so that padding is overridden.
const STYLE_SHEET = `
  .phone-insets > [style*='safe-area-inset'] {
    padding: ${STATUS_BAR_HEIGHT}px 0 ${HOME_INDICATOR_HEIGHT}px !important;
  }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; } /* A phone's multiline input grows with its text. */
  #root { position: relative; overflow: clip; }
  @media ${WIDE_WINDOW_QUERY} {
    body { display: grid; place-items: center; }
    #root, body::after { grid-area: 1 / 1; width: 390px; height: min(844px, 100vh - 32px); }
    /* The bezel is painted over the corners: Chromium misdraws a rounded clip around a blend. */
    body::after {
      content: '';
      z-index: 1;
      pointer-events: none;
      color-scheme: light dark;
      border-radius: 48px;
      box-shadow: 0 0 0 8px ${dark.colors.background}, 0 0 0 10px ${light.colors.textSecondary},
        0 30px 80px ${dark.colors.shadow},
        0 0 0 100vmax light-dark(${light.colors.outline}, ${dark.colors.outline});
    }
  }
`;

/** `window` is the frame in a wide window. `screenshot` has its insets and no developer tools. */
export const frameMode = new Observable<'none' | 'window' | 'screenshot'>('none');

/** Centers the app in a phone-sized frame while the browser window is wide. */
export function installPhoneFrame(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: STYLE_SHEET }),
  );
  frameMode.subscribe((mode) => document.body.classList.toggle('phone-insets', mode !== 'none'));
  if (localStorage.getItem('chalkline.dev.frame') === 'on') return frameMode.set('screenshot');

  const wideWindowQuery = matchMedia(WIDE_WINDOW_QUERY);
  const updateMode = () => frameMode.set(wideWindowQuery.matches ? 'window' : 'none');
  wideWindowQuery.addEventListener('change', updateMode);
  updateMode();
}
