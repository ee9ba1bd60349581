import { create } from 'zustand';

export interface Banner {
  title: string;
  body: string;
  open(): void;
}

const MAX_BANNERS = 3;

/** Notifications that the app draws itself, where the system draws none. */
export const useBanners = create<{ banners: Banner[] }>(() => ({ banners: [] }));

export function showBanner(banner: Banner): void {
  useBanners.setState(({ banners }) => ({ banners: [...banners, banner].slice(-MAX_BANNERS) }));
}

export function dismissBanner(banner: Banner): void {
  useBanners.setState(({ banners }) => ({ banners: banners.filter((other) => other !== banner) }));
}
