import type { LimitStanding } from '@shooting/domain/licences/standings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FoldedRows } from '@/components/ui/folded-rows';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { LimitMeter, PurchaseRow, useLicenceText } from '@/features/gear';
import { reversed } from '@/lib/lists';

/** A limit with the dates and purchases behind its figures, which unfold on request. */
export function LimitCard({
  standing,
  startsOpen,
  onEdit,
  children
}: {
  standing: LimitStanding;
  startsOpen: boolean;
  onEdit: () => void;
  children?: ReactNode;
}) {
  const { t, format, counted, limitName } = useLicenceText();
  const [isOpen, setIsOpen] = useState(startsOpen);
  const { returns } = standing;
  const hasDetail = standing.counted.length > 0;

  return (
    <View className="gap-3">
      <Card>
        <View className="flex-row items-start gap-1">
          <View className="flex-1">
            <LimitMeter standing={standing} />
          </View>
          <IconButton
            icon={Pencil}
            tone="muted"
            className="-mt-3 -mr-3"
            label={t('limit.edit', { limit: limitName(standing.limit) })}
            onPress={onEdit}
          />
        </View>
        {children}
        {hasDetail && (
          <Button
            variant="ghost"
            aria-expanded={isOpen}
            icon={isOpen ? ChevronUp : ChevronDown}
            label={t(isOpen ? 'allowance.hide' : 'allowance.show')}
            className="-my-2 -ml-2 self-start px-2"
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </Card>
      {hasDetail && isOpen && (
        <View className="mt-1 mb-3 gap-5">
          {returns.length > 0 && (
            <Section title={t('allowance.returns')}>
              <FoldedRows items={returns}>
                {({ date, remaining }) => (
                  <ListRow
                    key={date}
                    title={format.day(date)}
                    value={t('allowance.available', counted(remaining))}
                  />
                )}
              </FoldedRows>
            </Section>
          )}
          <Section title={t('allowance.counted')}>
            <FoldedRows items={reversed(standing.counted)}>
              {purchase => (
                <PurchaseRow key={purchase.id} purchase={purchase} />
              )}
            </FoldedRows>
          </Section>
        </View>
      )}
    </View>
  );
}
