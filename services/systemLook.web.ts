import type { SystemLook } from './systemLook';

export function applySystemLook({ appearance, page, language }: SystemLook) {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  root.style.backgroundColor = page;
}
