import { nameKey } from '@shooting/domain/gear/names';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/styled/virtual-list';
import { Button } from '@/components/ui/button';
import { FormFooter } from '@/components/ui/form-footer';
import { Screen, ScreenTitle } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { showSnack } from '@/components/ui/snackbar.store';
import { EmptyView } from '@/components/ui/states';
import { CardRow } from '@/features/import/components/card-row';
import { RefusalNotices } from '@/features/import/components/refusal-notices';
import type { CardPicks } from '@/features/import/hooks/use-card-picks';
import type { ImportBatch } from '@/features/import/import.types';

interface Props {
  batch: ImportBatch;
  picks: CardPicks;
  onContinue: () => void;
  onCancel: () => void;
}

export function CardPicker({ batch, picks, onContinue, onCancel }: Props) {
  const { t } = useTranslation('imports');
  const [query, setQuery] = useState('');
  const { pickedKeys } = picks;
  const typed = nameKey(query);
  const found = batch.cards.filter(
    ({ card }) =>
      String(card.startNumber ?? '').startsWith(typed) ||
      String(card.lane) === typed ||
      nameKey(card.shooter ?? '').includes(typed)
  );
  const hasAll = found.every(({ key }) => pickedKeys.has(key));
  const hasSomething =
    pickedKeys.size + batch.sheets.length + batch.exports.length > 0;

  return (
    <Screen
      scroll={false}
      footer={
        <FormFooter
          saveLabel={t('action.continue')}
          onCancel={onCancel}
          onSave={
            hasSomething
              ? onContinue
              : () => showSnack({ tone: 'info', message: t('pick.needsOne') })
          }
        />
      }
    >
      <VirtualList
        data={found}
        extraData={pickedKeys}
        keyExtractor={({ key }) => key}
        header={
          <>
            <RefusalNotices refusals={batch.refusals} />
            <ScreenTitle
              title={t('pick.title')}
              subtitle={t('pick.picked', {
                count: pickedKeys.size,
                all: batch.cards.length
              })}
              action={
                <Button
                  variant="ghost"
                  tone="accent"
                  label={t(hasAll ? 'pick.none' : 'pick.all')}
                  onPress={() =>
                    picks.pickOnly(
                      hasAll
                        ? []
                        : [...pickedKeys, ...found.map(({ key }) => key)]
                    )
                  }
                />
              }
            />
            <SearchField
              label={t('pick.search')}
              value={query}
              onChange={setQuery}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyView icon={Search} title={t('pick.noMatch')} />
        }
        renderItem={({ item }) => (
          <CardRow
            listed={item}
            isTicked={pickedKeys.has(item.key)}
            onPress={() => picks.toggle(item.key)}
          />
        )}
      />
    </Screen>
  );
}
