import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tile';

export function UnmapRow({ onPress }: { onPress: () => void }) {
  return <ListRow title="Unmap" leading={<IconTile icon="x" tone="neutral" />} onPress={onPress} />;
}
