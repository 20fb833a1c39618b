import type { UserFact } from '../../../api';
import { type IconName, ListRow } from '../../../components';
import { t } from '../../../i18n';

const CATEGORY_ICONS: Record<UserFact['category'], IconName> = {
  injury: 'bandage-outline',
  diet: 'nutrition-outline',
  avoided_food: 'ban-outline',
  equipment: 'barbell-outline',
  other: 'bookmark-outline',
};

export function UserFactRow({ fact, onPress }: { fact: UserFact; onPress: () => void }) {
  return (
    <ListRow
      icon={CATEGORY_ICONS[fact.category]}
      title={fact.text}
      subtitle={t(`chat.facts.categories.${fact.category}`)}
      hasChevron
      onPress={onPress}
    />
  );
}
