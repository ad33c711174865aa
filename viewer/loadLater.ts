import type * as laterScript from './later';

export type Later = typeof laterScript;

/** Set by the later script as it runs. */
declare const giftLater: Later;

let loading: Promise<Later | undefined> | undefined;

/**
 * Fetches all that the gifts can show without, and gives nothing if that fails. The policy lets
 * no script name an address, so the tag comes ready-made, with its hash, in a template.
 */
export const loadLater = () =>
  (loading ??= new Promise((resolve) => {
    const { content } = document.querySelector('template') as HTMLTemplateElement;
    const script = document.importNode(content.firstChild as HTMLScriptElement);
    // Browsers cannot check the hash of a file on disk.
    if (location.protocol === 'file:') script.removeAttribute('integrity');
    script.onload = () => resolve(giftLater);
    script.onerror = () => resolve((loading = undefined));
    document.body.append(script);
  }));
