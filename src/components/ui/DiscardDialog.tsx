import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps) {
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      actions={[{ label: 'Discard', variant: 'danger', onPress: onDiscard }]}
      closeLabel="Keep editing"
      onClose={onClose}
    />
  );
}
