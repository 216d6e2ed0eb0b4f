export const listenStrings = {} as const;
