import { useLocalSearchParams } from 'expo-router';

import { PdfExportSheet } from '@/components/export/PdfExportSheet';

export default function ExportRoute() {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  return <PdfExportSheet bookId={bookId} />;
}
