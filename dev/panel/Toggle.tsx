import { Switch } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { Row } from '../../src/components/ui/Layout';

interface ToggleProps {
  label: string;
  /** Distinguishes toggles with the same label. */
  subject?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, subject, value, onChange }: ToggleProps) {
  return (
    <Row gap="xs" style={{ minHeight: 32 }}>
      <Switch
        aria-label={subject ? `${subject}: ${label}` : label}
        value={value}
        onValueChange={onChange}
      />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}
