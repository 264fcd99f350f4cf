import { getImportFieldLabels } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { omit, partition } from 'es-toolkit';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { previewSource } from '../../lib/importFiles';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { listDateOrderOptions } from '../../lib/text/importText';
import {
  Button,
  Card,
  ErrorNotice,
  Hint,
  Icon,
  ListRow,
  Notice,
  OptionList,
  OptionSheet,
  Screen,
  Section,
} from '../ui';
import { ImportLayout } from './ImportLayout';

const MAX_SAMPLE_LENGTH = 60;

function buildColumnOption({ index, header, samples }) {
  return {
    value: index,
    label: header || `Column ${index + 1}`,
    detail: joinParts(...samples).slice(0, MAX_SAMPLE_LENGTH) || 'Empty',
  };
}

/** Shows which column feeds each field. Any change, or an answer about a date order, reads the file again. */
export function ImportColumns({ preview, onPreview, onContinue }) {
  const { kind, source, columns, columnMapping, dateQuestions, layoutError } = preview;
  const fieldLabels = getImportFieldLabels(kind, useSession().currencyDefinitions);
  const navigation = useNavigation();
  const [editedField, setEditedField] = useState(null);
  const submission = useSubmit(previewSource, { onSuccess: (nextPreview) => onPreview(nextPreview) });
  const columnOptions = columns.map(buildColumnOption);
  const [matchedFields, otherFields] = partition(Object.keys(fieldLabels), (field) => field in columnMapping);
  const ignoredColumns = columnOptions.filter(({ value }) => !Object.values(columnMapping).includes(value));
  const hasOpenQuestion = dateQuestions.some(({ dateOrder }) => !dateOrder);

  function handleColumnSelect(columnIndex) {
    const nextMapping =
      columnIndex === null ? omit(columnMapping, [editedField]) : { ...columnMapping, [editedField]: columnIndex };
    submission.submit({ ...source, columnMapping: nextMapping, dateOrders: omit(source.dateOrders, [editedField]) });
  }

  function renderField(field) {
    const column = columnOptions.find(({ value }) => value === columnMapping[field]);
    return (
      <ListRow
        key={field}
        title={fieldLabels[field]}
        detail={column && `From “${column.label}”`}
        detailColor="primary"
        trailing={<Icon name="chevron-down" />}
        disabled={submission.isSubmitting}
        onPress={() => setEditedField(field)}
      >
        {column && <Hint>{column.detail}</Hint>}
      </ListRow>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label="Continue"
        isLoading={submission.isSubmitting}
        disabledReason={
          (layoutError && 'Answer the question above') || (hasOpenQuestion && 'Answer the date question') || null
        }
        onPress={onContinue}
      />
    </>
  );
  return (
    <Screen title="Check the columns" footer={footer}>
      <ErrorNotice error={layoutError} />
      <ImportLayout
        preview={preview}
        onChange={(choice) => submission.submit({ ...source, ...choice, columnMapping: null, dateOrders: {} })}
      />
      {dateQuestions.map(({ field, sample, dateOrder }) => (
        <Section key={field} title={`${fieldLabels[field]}: which day is ${sample}?`}>
          <OptionList
            options={listDateOrderOptions(sample)}
            value={dateOrder}
            onSelect={(answer) =>
              submission.submit({ ...source, columnMapping, dateOrders: { ...source.dateOrders, [field]: answer } })
            }
          />
        </Section>
      ))}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(ignoredColumns.length, 'column is', 'columns are')} ignored`}
          detail={ignoredColumns.map(({ label }) => label).join(', ')}
        />
      )}
      {matchedFields.length > 0 && (
        <Section title="Matched">
          <Card isList>{matchedFields.map(renderField)}</Card>
        </Section>
      )}
      {columns.length > 0 && otherFields.length > 0 && (
        <Section title="Not matched">
          <Card isList>{otherFields.map(renderField)}</Card>
        </Section>
      )}
      <Button
        variant="outlined"
        icon="file-replace-outline"
        label="Choose another file"
        onPress={() => navigation.replace('Import', { kind })}
      />
      {editedField && (
        <OptionSheet
          title={fieldLabels[editedField]}
          subtitle="Choose its column"
          options={[{ value: null, label: "Don't import" }, ...columnOptions]}
          value={columnMapping[editedField] ?? null}
          onSelect={handleColumnSelect}
          onClose={() => setEditedField(null)}
        />
      )}
    </Screen>
  );
}
