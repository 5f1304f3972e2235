import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { suggestActivityName } from '../../lib/names';
import type { ActivityDraft } from '../../types/activity';
import { DiscardDialog } from '../ui/DiscardDialog';

/** Asks before leaving New activity with a typed name or edited targets. */
export function DiscardDraftGuard({ draft }: { draft: ActivityDraft }) {
  const navigation = useNavigation();
  const suggestedName = suggestActivityName(draft.type, useCurrentTime(60_000));
  const [initialDraft] = useState(draft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasTypedName = draft.name !== initialDraft.name && draft.name !== suggestedName;

  usePreventRemove(
    hasTypedName || draft.targets !== initialDraft.targets,
    ({ data: { action } }) => {
      // Start replaces this screen with Live.
      if (action.type === 'REPLACE') navigation.dispatch(action);
      else setBlockedAction(action);
    },
  );

  return (
    blockedAction && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
