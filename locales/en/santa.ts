export const santa = {} as const;
