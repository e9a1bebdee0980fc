import type { Purchase } from '@shooting/domain/gear/gear-records';
import { getLotPrice } from '@shooting/domain/gear/lots';
import { View } from 'react-native';
import { FormScreen } from '@/components/records/form-screen';
import { FormGate } from '@/components/records/record-gate';
import { DateField } from '@/components/ui/date-field';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { SuggestField } from '@/components/ui/suggest-field';
import { TextField } from '@/components/ui/text-field';
import { AllowanceNotice } from '@/features/gear/components/allowance-notice';
import { AmmoSelect } from '@/features/gear/components/ammo-select';
import { ChargeField } from '@/features/gear/components/charge-field';
import { FirearmSelect } from '@/features/gear/components/firearm-select';
import { LicenceSelect } from '@/features/gear/components/licence-select';
import { RuleLink } from '@/features/gear/components/rule-link';
import { useGearText } from '@/features/gear/hooks/use-gear-text';
import { useLicenceText } from '@/features/gear/hooks/use-licence-text';
import {
  usePurchaseForm,
  type PurchaseStart
} from '@/features/gear/hooks/use-purchase-form';
import {
  dependsOnFirearm,
  suggestQuantities,
  suggestShops,
  suggestTotalCents,
  takesLicence
} from '@/features/gear/purchase-form.domain';
import { filterPickable, listByName } from '@/lib/lists';

function PurchaseForm({
  purchase,
  start
}: {
  purchase: Purchase | undefined;
  start: PurchaseStart;
}) {
  const { t, index, format, currencySign, perRound } = useGearText();
  const text = useLicenceText();
  const { form, candidate, licenceId, licence, plan, isPellets, recipe } =
    usePurchaseForm(purchase, start);
  const {
    ammoProfileId,
    quantity = 0,
    totalPriceCents,
    isReload = false
  } = candidate;
  const profiles = filterPickable(listByName(index.ammo), ammoProfileId);
  const usualCents = suggestTotalCents(index, ammoProfileId, quantity);
  // A choice that decides the allowance is asked for above it. The others leave room for the quantity.
  const asksLicenceFirst =
    filterPickable([...index.licences.values()]).length > 1;
  const asksFirearmFirst = dependsOnFirearm(index, candidate);
  const licenceField = (takesLicence(index, ammoProfileId) || licence) && (
    <LicenceSelect
      {...form.field('licenceId')}
      value={licenceId}
      noneDetail={t('purchase.noLicenceHint')}
    />
  );
  const firearmField = (
    <FirearmSelect
      {...form.field('firearmId')}
      value={candidate.firearmId ?? null}
      label={t(isReload ? 'reload.forFirearm' : 'purchase.forFirearm')}
      noneLabel={t('purchase.anyFirearm')}
      licenceId={licence?.id}
    />
  );

  return (
    <FormScreen
      title={t(
        `${isReload ? 'reload' : 'purchase'}.${purchase ? 'edit' : 'add'}`
      )}
      form={form}
    >
      <AmmoSelect
        {...form.field('ammoProfileId')}
        value={ammoProfileId}
        calibre={start.calibre}
        placeholder={ammoProfileId && t('ammo.unknown')}
        options={profiles.map(({ id, name, calibre }) => ({
          value: id,
          label: name,
          detail: calibre
        }))}
        onAdd={ammo => form.update({ ammoProfileId: ammo.id })}
      />
      {ammoProfileId !== undefined && !isPellets && (
        <Segments
          label={t('reload.origin')}
          options={[
            { value: false, label: t('reload.bought') },
            { value: true, label: t('reload.made') }
          ]}
          {...form.field('isReload')}
          value={isReload}
        />
      )}
      {asksLicenceFirst && licenceField}
      {asksFirearmFirst && firearmField}
      {licence && licence.expiryDate < candidate.date && (
        <Notice
          tone="danger"
          title={text.t('expiry.expired')}
          message={text.expiredWarning(licence)}
        />
      )}
      <View className="gap-3">
        {licence && plan && (plan.charge ?? plan.allowance) && (
          <AllowanceNotice
            licence={licence}
            allowance={plan.allowance}
            quantity={quantity}
          />
        )}
        <SuggestField
          suggestions={suggestQuantities(
            index,
            ammoProfileId,
            plan?.allowance?.allowed
          ).map(each => format.number(each))}
          label={t('purchase.quantity')}
          inputMode="numeric"
          {...form.field('quantity')}
        />
      </View>
      <SuggestField
        suggestions={usualCents ? [format.number(usualCents / 100, 2)] : []}
        label={t(isReload ? 'reload.cost' : 'purchase.total')}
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
      {plan && !isReload && (
        <ChargeField
          plan={plan}
          onChange={chargedTo => form.update({ chargedTo })}
        />
      )}
      <DateField label={t('word.date')} {...form.field('date')} />
      {!asksLicenceFirst && licenceField}
      {!asksFirearmFirst && !isPellets && firearmField}
      <TextField
        label={t('lot.number')}
        optional
        autoCorrect={false}
        autoCapitalize="characters"
        {...form.field('lotNumber')}
      />
      {isReload ? (
        <>
          <TextField
            label={t('reload.recipe')}
            hint={t('reload.recipeHint')}
            optional
            multiline
            {...form.field('recipe')}
            value={recipe}
          />
          <RuleLink id="reloading" />
        </>
      ) : (
        <SuggestField
          suggestions={suggestShops(index)}
          label={t('purchase.shop')}
          optional
          {...form.field('shop')}
        />
      )}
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
