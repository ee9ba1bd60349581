import { dismissBanner, showBanner, useBanners, type Banner } from './banners';
import type { Destination, LocalNotification, Notifier } from './local-notification';

const SHOWN_MS = 6000;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];
let tapListener: ((destination: Destination) => void) | undefined;

/** A reminder stays until it is dismissed. */
function raise({ title, body, destination }: LocalNotification): Banner {
  const banner = { title, body, open: () => tapListener?.(destination) };
  showBanner(banner);
  return banner;
}

export const notifier: Notifier = {
  isAllowed: () => Promise.resolve(true),

  show(notification) {
    setTimeout(dismissBanner, SHOWN_MS, raise(notification));
    return Promise.resolve();
  },

  schedule(notifications) {
    timers.forEach(clearTimeout);
    timers = notifications
      .filter(({ at }) => at - Date.now() < LONGEST_TIMER_MS)
      .map((notification) => setTimeout(raise, notification.at - Date.now(), notification));
    return Promise.resolve();
  },

  clear() {
    useBanners.setState({ banners: [] });
    return notifier.schedule([]);
  },

  onTap(listener) {
    tapListener = listener;
    return () => {
      tapListener = undefined;
    };
  },
};
