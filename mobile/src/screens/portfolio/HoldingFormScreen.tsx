import type { ReactElement } from 'react';
import { useAppSelector } from '../../components/hooks/storeHooks';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import HoldingForm from '../../components/portfolio/HoldingForm';
import { useHoldingEditor } from '../../components/portfolio/useHoldingEditor';
import type { StackScreenProps } from '../../config/routes';

export default function HoldingFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<'HoldingForm'>): ReactElement {
  const holding = useAppSelector(state =>
    state.holdings.find(({ id }) => id === params?.holdingId),
  );
  const editor = useHoldingEditor(holding);
  const { discardSheet, closeForm } = useDiscardGuard(editor.hasChanges);
  return (
    <>
      <HoldingForm editor={editor} onCancel={navigation.goBack} onDone={closeForm} />
      {discardSheet}
    </>
  );
}
