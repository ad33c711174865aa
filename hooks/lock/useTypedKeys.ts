/** Reports the keys of a computer's keyboard. A phone has only the keys on the screen. */
export const useTypedKeys: (onKey: (key: string) => void) => void = () => undefined;
