export const bookStrings = {} as const;
