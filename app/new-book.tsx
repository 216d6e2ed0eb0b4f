import { NewBookSheet } from '@/components/scanner/NewBookSheet';

export default function NewBookRoute() {
  return <NewBookSheet />;
}
