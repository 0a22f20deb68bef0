import { useState, type ReactElement } from 'react';
import type { Holding } from '../../domain/portfolio/holding';
import DiscardSheet from '../common/DiscardSheet';
import ModalWindow from '../common/ModalWindow';
import HoldingForm from './HoldingForm';
import { useHoldingEditor } from './useHoldingEditor';

type Props = {
  /** Absent for a new holding. */
  holding?: Holding;
  onClose: () => void;
};

export default function HoldingFormModal({ holding, onClose }: Props): ReactElement {
  const editor = useHoldingEditor(holding);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const requestClose = (): void => (editor.hasChanges ? setIsDiscardSheetOpen(true) : onClose());
  return (
    <ModalWindow animation="slide" onClose={requestClose}>
      <HoldingForm editor={editor} onCancel={requestClose} onDone={onClose} />
      {isDiscardSheetOpen && (
        <DiscardSheet onDiscard={onClose} onCancel={() => setIsDiscardSheetOpen(false)} />
      )}
    </ModalWindow>
  );
}
