import { undoMapping, type MappingUndo } from '../../actions/mapping/mappingChanges';
import { useAccount } from '../../hooks/useAccount';
import { useShowToast } from '../ui/Toast';

/** Returns a function that reports a mapping change, with Undo if the change allows it. */
export function useMappingToast() {
  const account = useAccount();
  const showToast = useShowToast();

  function revertChange(undo: MappingUndo): void {
    const isReverted = undoMapping(account, undo).ok;
    showToast({ message: isReverted ? 'Change undone' : 'That change can no longer be undone.' });
  }

  return (message: string, undo: MappingUndo | null) =>
    showToast({
      message,
      action: undo ? { label: 'Undo', onPress: () => revertChange(undo) } : undefined,
    });
}
