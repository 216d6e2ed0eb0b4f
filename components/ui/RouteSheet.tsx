import { navigateBack } from './navigation';
import { SheetPanel, type SheetContentProps } from './SheetPanel';

/** The root of a route that the root layout presents as a transparent modal. */
export function RouteSheet({
  onClose = navigateBack,
  ...props
}: SheetContentProps & { onClose?: () => void }) {
  return <SheetPanel {...props} isOpen onClose={onClose} />;
}
