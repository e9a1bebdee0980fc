import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getLotPrice } from '@shooting/domain/gear/lots';
import { View } from 'react-native';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { RowGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SuggestField } from '@/components/ui/suggest-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { AllowanceNotice } from '@/features/gear/components/allowance-notice';
import { AmmoSelect } from '@/features/gear/components/ammo-select';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { LicenceSelect } from '@/features/gear/components/licence-select';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import {
  usePurchaseForm,
  type PurchaseStart
} from '@/features/gear/hooks/use-purchase-form';
import { filterPickable, listByName } from '@/lib/lists';

function PurchaseForm({
  purchase,
  start
}: {
  purchase: Purchase | undefined;
  start: PurchaseStart;
}) {
  const { t, index, currencySign, perRound } = useGearText();
  const text = useLicenceText();
  const {
    form,
    candidate,
    licenceId,
    licence,
    allowance,
    isExpired,
    quantities,
    totals
  } = usePurchaseForm(purchase, start);
  const { ammoProfileId, quantity = 0, totalPriceCents } = candidate;
  const profiles = filterPickable(listByName(index.ammo), ammoProfileId);
  // Where the firearm decides the allowance, it is asked for above it.
  const decidesByFirearm = licence?.extraLimits?.some(limit => limit.firearmId);
  const firearmField = (
    <FirearmSelect
      {...form.field('firearmId')}
      value={candidate.firearmId ?? null}
      label={t('purchase.forFirearm')}
      noneLabel={t('purchase.anyFirearm')}
    />
  );

  return (
    <FormScreen title={purchase && t('purchase.edit')} form={form}>
      <AmmoSelect
        {...form.field('ammoProfileId')}
        value={ammoProfileId}
        placeholder={ammoProfileId && t('ammo.unknown')}
        options={profiles.map(({ id, name, calibre }) => ({
          value: id,
          label: name,
          detail: calibre
        }))}
        onAdd={ammo => form.update({ ammoProfileId: ammo.id })}
      />
      <LicenceSelect
        {...form.field('licenceId')}
        value={licenceId}
        noneDetail={t('purchase.noLicenceHint')}
      />
      {decidesByFirearm && firearmField}
      {licence && isExpired && (
        <Notice
          tone="danger"
          title={text.t('expiry.expired')}
          message={text.expiredWarning(licence)}
        />
      )}
      <View className="gap-3">
        {licence && !candidate.isUsedAtRange && (
          <AllowanceNotice
            licence={licence}
            allowance={allowance}
            quantity={quantity}
          />
        )}
        <SuggestField
          suggestions={quantities}
          label={t('purchase.quantity')}
          inputMode="numeric"
          {...form.field('quantity')}
        />
      </View>
      <SuggestField
        suggestions={totals}
        label={t('purchase.total')}
        hint={
          quantity > 0
            ? perRound(getLotPrice({ quantity, totalPriceCents }))
            : undefined
        }
        optional
        inputMode="decimal"
        unit={currencySign}
        {...form.field('totalPriceCents')}
      />
      <DateField label={t('word.date')} {...form.field('date')} />
      {!decidesByFirearm && firearmField}
      <TextField
        label={t('lot.number')}
        optional
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('lotNumber')}
      />
      <RowGroup>
        <SwitchRow
          label={t('purchase.atRange')}
          detail={t('purchase.atRangeHint')}
          {...form.field('isUsedAtRange')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function PurchaseFormScreen({
  id,
  ...start
}: PurchaseStart & { id?: string }) {
  return (
    <FormGate kind="purchases" id={id}>
      {purchase => <PurchaseForm purchase={purchase} start={start} />}
    </FormGate>
  );
}
