import type { Page } from '@/lib/database/schema';
import type { CropDraft } from '@/lib/features/books/crop-draft';

export interface EditorProps {
  page: Page;
  draft: CropDraft;
  updateDraft(update: (current: CropDraft) => CropDraft): void;
}
