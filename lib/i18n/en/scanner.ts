export const scannerStrings = {} as const;
