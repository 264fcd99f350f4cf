import {
  canEnterCurrencyItem,
  CURRENCY_KIND_LABELS,
  getLatestMedicalExpiry,
  isClassAssumed,
  listMissingItemFields,
  listRequiredItemFields,
  MEDICAL_CLASS_LABELS,
  MEDICAL_CLASSES,
  NO_EXPIRY,
  REQUIRED_LANDING_COUNT,
} from '@ramplight/domain';
import { CURRENCY_ITEM_VALUE_FIELDS, saveCurrencyItemSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { saveCurrencyItem } from '../../lib/api/currency';
import { getProfileQuery } from '../../lib/api/members';
import { toOptions } from '../../lib/text/commonText';
import { CERTIFICATE_CLASSES, getAddItemLabel } from '../../lib/text/currencyText';
import { ChoiceField, DateField, FormSheet } from '../form';
import { Card, Hint, Notice, SwitchRow } from '../ui';
import { BasicMedExpiryHelper } from './BasicMedExpiryHelper';
import { LandingFields } from './LandingFields';
import { MedicalExpiryHelper } from './MedicalExpiryHelper';

const MISSING_FIELD_MESSAGES = {
  medicalClass: 'Choose the class.',
  lastDate: 'Choose a date.',
  expiresAt: 'Choose the expiry date.',
  count: 'Enter a count.',
};

function getCurrentExpiry({ currency }, { kind, definitionId }) {
  if (kind === 'medical') {
    return currency.medicalClass === 'not_required' ? NO_EXPIRY : currency.medicalExpiresAt;
  }
  return currency.customItems.find((item) => item.definitionId === definitionId)?.expiresAt;
}

/** Adds an entry for `requirement`, { kind, label, definitionId, landingClass }, or edits `item`. */
export function CurrencyItemSheet({ memberId, requirement, item, onClose }) {
  const { member, definitionsById } = useSession();
  const profile = useSubscription({ profile: getProfileQuery(memberId) }).data?.profile;
  const [isReplacementConfirmed, setIsReplacementConfirmed] = useState(false);
  const today = useToday();
  const { kind, definitionId = null } = requirement;
  const definition = definitionsById.get(definitionId);
  const newValues = {
    medicalClass: 'third',
    lastDate: today,
    expiresAt: null,
    count: REQUIRED_LANDING_COUNT,
    ...requirement.landingClass,
  };

  function findMissingFields(values) {
    return pick(MISSING_FIELD_MESSAGES, listMissingItemFields(values, definition));
  }

  const form = useEditForm(
    saveCurrencyItemSchema,
    item && pick(item, CURRENCY_ITEM_VALUE_FIELDS),
    {
      itemId: item?.id ?? null,
      memberId,
      kind,
      definitionId,
      ...(!item && newValues),
      ...(item && isClassAssumed(item) && { aircraftClass: 'asel' }),
    },
    findMissingFields,
  );
  const { medicalClass, expiresAt } = useWatch({ control: form.control });
  const fields = listRequiredItemFields({ kind, medicalClass }, definition);
  const allowedClasses = MEDICAL_CLASSES.filter((candidate) =>
    canEnterCurrencyItem(member, { memberId, medicalClass: candidate }),
  );
  const currentExpiry = profile && getCurrentExpiry(profile, { kind, definitionId });
  const replacesValidItem =
    !item && fields.includes('expiresAt') && expiresAt !== null && expiresAt < today && currentExpiry >= today;
  const setExpiry = (date) => form.setValue('expiresAt', date, { shouldDirty: true, shouldValidate: true });
  const submission = useSubmit(saveCurrencyItem, {
    successMessage: `${CURRENCY_KIND_LABELS[kind] ?? requirement.label} saved`,
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={item ? item.label : getAddItemLabel(requirement)}
      form={form}
      submission={submission}
      submitLabel="Save"
      disabledReason={replacesValidItem && !isReplacementConfirmed ? 'Confirm the replacement first' : null}
      onClose={onClose}
    >
      {fields.includes('medicalClass') && (
        <ChoiceField
          form={form}
          name="medicalClass"
          label="Class"
          options={toOptions(MEDICAL_CLASS_LABELS, allowedClasses)}
        />
      )}
      {fields.includes('lastDate') && (
        <DateField
          form={form}
          name="lastDate"
          label="Date"
          maxDate={today}
          hint={kind === 'flight_review' ? 'It lasts through the end of the 24th month after this date.' : undefined}
        />
      )}
      {fields.includes('expiresAt') && (
        <DateField
          form={form}
          name="expiresAt"
          label="Valid through"
          maxDate={kind === 'medical' ? getLatestMedicalExpiry(medicalClass, today) : undefined}
        />
      )}
      {replacesValidItem && (
        <>
          <Notice
            tone="warning"
            title="That date has passed"
            detail="The newest entry counts, so this would replace one that is still valid."
          />
          <Card isList>
            <SwitchRow
              label="Replace the valid one"
              value={isReplacementConfirmed}
              onChange={setIsReplacementConfirmed}
            />
          </Card>
        </>
      )}
      {fields.includes('count') && <LandingFields form={form} kind={kind} />}
      {kind === 'medical' && CERTIFICATE_CLASSES.includes(medicalClass) && (
        <MedicalExpiryHelper onSuggest={setExpiry} />
      )}
      {kind === 'medical' && medicalClass === 'basic_med' && <BasicMedExpiryHelper onSuggest={setExpiry} />}
      {item?.verified && memberId === member.id && <Hint>After a change, this needs to be verified again.</Hint>}
    </FormSheet>
  );
}
