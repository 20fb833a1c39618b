const CLOSE_POLL_INTERVAL_MS = 250;

/** Opens `url` in a phone-sized window, and resolves when that window closes. */
export async function openPopup(url: string): Promise<void> {
  const popup = window.open(url, 'chalkline-checkout', 'width=390,height=844');
  if (!popup) throw new Error('The browser blocked the pop-up window.');
  while (!popup.closed) {
    await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
  }
}
