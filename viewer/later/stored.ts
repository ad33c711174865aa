import { useLayoutEffect, useMemo, useState } from 'preact/hooks';
import { PREFIX, readStored, writeStored } from '../storage';

/** What the browser would not keep. It lasts as long as the page. */
const unkept = new Map<string, string>();
const listeners = new Set<() => void>();

const announce = () => listeners.forEach((listener) => listener());
// Each tap on a link in a chat opens another tab, and a tab that slept missed the others' events.
addEventListener('storage', announce);
addEventListener('pageshow', announce);
document.addEventListener('visibilitychange', announce);

const textOf = (key: string) => unkept.get(key) ?? readStored(key);

/** One stored value. `check` throws on what we would not have written, which then counts as absent. */
export type Slot<T> = { key: string; check(value: unknown): T; initial(): T };

function parse<T>({ check, initial }: Slot<T>, text: string | null) {
  try {
    return check(JSON.parse(text ?? ''));
  } catch {
    return initial();
  }
}

export const read = <T>(slot: Slot<T>) => parse(slot, textOf(slot.key));

/** Starts from what is stored now, which another tab may have changed. */
export function update<T>(slot: Slot<T>, change: (value: T) => T) {
  const text = JSON.stringify(change(read(slot)));
  if (writeStored(slot.key, text)) unkept.delete(slot.key);
  else unkept.set(slot.key, text);
  announce();
}

export const isKept = ({ key }: Slot<unknown>) => !unkept.has(key);

function storedKeys() {
  try {
    return Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
  } catch {
    return [];
  }
}

export const holdsAnything = () => unkept.size > 0 || storedKeys().length > 0;

let forgotten = 0;

/** How often all was forgotten: a `key` for what must then start afresh. */
export const forgettings = () => forgotten;

export function forgetAll() {
  forgotten++;
  for (const key of storedKeys()) localStorage.removeItem(key);
  unkept.clear();
  announce();
}

/** Draws the component again whenever anything stored changes. */
export function useStore() {
  const [, setChanges] = useState(0);
  useLayoutEffect(() => {
    const listener = () => setChanges((count) => count + 1);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);
}

export function useStored<T>(slot: Slot<T>) {
  useStore();
  const text = textOf(slot.key);
  return useMemo(() => parse(slot, text), [slot, text]);
}
