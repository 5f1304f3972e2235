import { renamePeriod } from '../../actions/periods/editPeriod';
import { useAccount } from '../../hooks/useAccount';
import { periodNameSchema } from '../../lib/names';
import type { Period } from '../../types/period';
import { NameSheet } from '../ui/NameSheet';
import { NameSuggestions } from './NameSuggestions';

interface PeriodNameSheetProps {
  period: Period;
  onClose: () => void;
}

export function PeriodNameSheet({ period, onClose }: PeriodNameSheetProps) {
  const account = useAccount();

  function saveName(name: string): void {
    renamePeriod(account, period, name);
    onClose();
  }

  return (
    <NameSheet
      title={`Name period ${period.index}`}
      initialName={period.name}
      nameSchema={periodNameSchema}
      onSave={saveName}
      onClose={onClose}
    >
      <NameSuggestions onSelect={saveName} />
    </NameSheet>
  );
}
