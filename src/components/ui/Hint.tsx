import { AppText } from './AppText';
import { layoutStyles } from './Layout';

/** Explanatory text in place of, or under, a section's rows. */
export function Hint({ children }: { children: string }) {
  return (
    <AppText color="secondary" style={layoutStyles.block}>
      {children}
    </AppText>
  );
}
