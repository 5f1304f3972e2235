import { router } from 'expo-router';

import { prepareNewDraft } from '../../actions/activities/activityDraft';
import { useAccount } from '../../hooks/useAccount';
import type { ButtonProps } from '../ui/Button';

export function useStartAction(): ButtonProps {
  const account = useAccount();
  return {
    label: 'Start Activity',
    icon: 'play',
    onPress() {
      prepareNewDraft(account);
      router.navigate('/activity/new');
    },
  };
}
