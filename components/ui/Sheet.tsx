import { Overlay } from './Overlay';
import { SheetPanel, type SheetContentProps } from './SheetPanel';

export interface SheetVisibilityProps {
  isOpen: boolean;
  /** The user asks to close the sheet. */
  onClose: () => void;
  /** The sheet is gone. Navigate, or open another sheet, dialog or picker, only now: iOS shows one at a time. */
  onClosed?: () => void;
}

/** A bottom sheet over the current screen. `children` are mounted anew each time that it opens. */
export function Sheet({ onClosed, ...props }: SheetVisibilityProps & SheetContentProps) {
  return (
    <Overlay isOpen={props.isOpen} label={props.title} onClose={props.onClose} onClosed={onClosed}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
