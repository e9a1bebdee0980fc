import {
  MATCH_LEVELS,
  type MatchDetails
} from '@shooting/domain/schemas/session.schema';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/lib/format/join-facts';

export function useMatchText() {
  const { t } = useTranslation('sessions');

  const level = ({ matchLevel }: MatchDetails) =>
    matchLevel && MATCH_LEVELS.includes(matchLevel)
      ? t(`match.levels.${matchLevel}`)
      : '';

  function placing({ rank, fieldSize }: MatchDetails): string {
    if (!rank) {
      return fieldSize ? t('match.field', { count: fieldSize }) : '';
    }

    return t(fieldSize ? 'match.rankedOf' : 'match.ranked', {
      rank,
      fieldSize
    });
  }

  return {
    level,
    placing,
    describe: (match: MatchDetails) =>
      joinFacts(match.matchName, match.venue, level(match), placing(match))
  };
}
