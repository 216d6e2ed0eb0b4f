export const exportStrings = { chapterTitle: 'Pages {{firstPage}}–{{lastPage}}' } as const;
