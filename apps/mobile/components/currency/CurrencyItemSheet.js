import {
  canEnterCurrencyItem,
  CURRENCY_ITEM_VALUE_FIELDS,
  listRequiredItemFields,
  MEDICAL_CLASS_LABELS,
  MEDICAL_CLASSES,
  REQUIRED_LANDING_COUNT,
  saveCurrencyItemSchema,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveCurrencyItem } from '../../lib/api/currency';
import { toOptions } from '../../lib/text/commonText';
import { CERTIFICATE_CLASSES, getAddItemLabel } from '../../lib/text/currencyText';
import { ChoiceField, DateField, FormSheet, StepperField } from '../form';
import { Hint } from '../ui';
import { MedicalExpiryHelper } from './MedicalExpiryHelper';

const MISSING_FIELD_MESSAGES = {
  medicalClass: 'Choose the class.',
  lastDate: 'Choose a date.',
  expiresAt: 'Choose the expiry date.',
  count: 'Enter a count.',
};

/** Adds an entry for `requirement`, { kind, label, definitionId }, or edits `item`. */
export function CurrencyItemSheet({ memberId, requirement, item, onClose }) {
  const { member, definitionsById } = useSession();
  const today = useToday();
  const { kind, definitionId = null } = requirement;
  const definition = definitionsById.get(definitionId);
  const newValues = { medicalClass: 'third', lastDate: today, expiresAt: null, count: REQUIRED_LANDING_COUNT };

  function findMissingFields(values) {
    return pick(
      MISSING_FIELD_MESSAGES,
      listRequiredItemFields(values, definition).filter((field) => values[field] === null),
    );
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
    },
    findMissingFields,
  );
  const medicalClass = useWatch({ control: form.control, name: 'medicalClass' });
  const fields = listRequiredItemFields({ kind, medicalClass }, definition);
  const allowedClasses = MEDICAL_CLASSES.filter((candidate) =>
    canEnterCurrencyItem(member, { memberId, medicalClass: candidate }),
  );
  const submission = useSubmit(saveCurrencyItem, { successMessage: `${requirement.label} saved`, onSuccess: onClose });

  return (
    <FormSheet
      title={item ? requirement.label : getAddItemLabel(requirement)}
      form={form}
      submission={submission}
      submitLabel="Save"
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
      {fields.includes('expiresAt') && <DateField form={form} name="expiresAt" label="Valid through" />}
      {fields.includes('count') && (
        <StepperField
          form={form}
          name="count"
          label={kind === 'night_landings' ? 'Takeoffs and full-stop landings' : 'Takeoffs and landings'}
          minimum={1}
        />
      )}
      {kind === 'medical' && CERTIFICATE_CLASSES.includes(medicalClass) && (
        <MedicalExpiryHelper
          onSuggest={(expiresAt) => form.setValue('expiresAt', expiresAt, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      {item?.verified && memberId === member.id && <Hint>After a change, this needs to be verified again.</Hint>}
    </FormSheet>
  );
}
