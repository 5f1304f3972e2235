import { router } from 'expo-router';

import { setDraftType } from '../../actions/activities/activityDraft';
import { useAccount } from '../../hooks/useAccount';
import { ACTIVITY_TYPE_LABELS } from '../../lib/activities';
import { activityNameSchema } from '../../lib/names';
import type { ActivityDraft } from '../../types/activity';
import { describeTargetCounts } from '../targets/targetText';
import { buildChoices } from '../ui/choices';
import { Column, layoutStyles } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';
import { TextField } from '../ui/TextField';
import { IconTile } from '../ui/Tile';

export function DraftFields({ draft }: { draft: ActivityDraft }) {
  const account = useAccount();
  const setName = (name: string) => account.stores.draft.getState().updateDraft({ name });
  return (
    <>
      <Column gap="lg" style={layoutStyles.block}>
        <TextField
          label="Name"
          value={draft.name}
          error={activityNameSchema.safeParse(draft.name).error?.issues[0]?.message}
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={setName}
        />
        <PickerField
          label="Type"
          choices={buildChoices(ACTIVITY_TYPE_LABELS)}
          value={draft.type}
          onChange={(type) => setDraftType(account, type)}
        />
      </Column>
      <ListRow
        title="Targets"
        subtitle={describeTargetCounts(draft.targets)}
        leading={<IconTile icon="target" />}
        hasChevron
        onPress={() => router.navigate('/targets/draft')}
      />
    </>
  );
}
