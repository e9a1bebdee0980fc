import type { Recommendation } from '@shooting/domain/recommendations/recommend';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useRecommendationView } from '@/features/recommendations/hooks/use-recommendation-view';

/** Another program's text can run to pages. */
const MAX_TITLE = 140;

interface Props extends Omit<ListRowProps, 'title'> {
  item: Recommendation;
}

export function RecommendationRow({ item, ...row }: Props) {
  const { title, scope, category, evidence } = useRecommendationView(item);

  return (
    <ListRow
      title={title.length > MAX_TITLE ? `${title.slice(0, MAX_TITLE)}…` : title}
      detail={[category, scope]}
      {...row}
    >
      {evidence !== undefined && (
        <Text variant="small" tone="soft">
          {evidence}
        </Text>
      )}
    </ListRow>
  );
}
