import { useDocuments, useLicences, useLicenceText } from '@/features/gear';
import { buildDossier } from '@/features/licences/dossier.domain';
import { useDisciplineNames } from '@/lib/discipline-names';
import { filterPickable } from '@/lib/lists';
import { sharePdf } from '@/lib/share-pdf';
import { useUserStore } from '@/store/use-account';

export function useDossier() {
  const text = useLicenceText();
  const store = useUserStore();
  const names = useDisciplineNames();
  const licences = useLicences();
  const documents = filterPickable(useDocuments());

  function listMatches() {
    return store.summaries
      .all()
      .filter(({ isMatch, day }) => isMatch && day <= text.today)
      .map(summary => {
        const { matchName, venue, rank, fieldSize } =
          store.peek('sessions', summary.id) ?? {};

        return {
          ...summary,
          matchName,
          venue,
          rank,
          fieldSize,
          discipline: names.session(summary)
        };
      });
  }

  return () =>
    sharePdf(
      `${text.t('dossier.file')}-${text.today}`,
      buildDossier(text, { licences, documents, matches: listMatches() })
    );
}
