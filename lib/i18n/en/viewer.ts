export const viewerStrings = {} as const;
