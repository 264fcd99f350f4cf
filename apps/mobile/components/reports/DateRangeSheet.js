import { dateRangeSchema } from '@ramplight/domain/schemas';
import { chunk } from 'es-toolkit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useSession';
import { getMonthRange, getYearRange } from '../../lib/dateRanges';
import { DateField, FormSheet } from '../form';
import { ChipButton, Row } from '../ui';

export function DateRangeSheet({ dateRange, onSelect, onClose }) {
  const today = useToday();
  const form = useSchemaForm(dateRangeSchema, dateRange);
  const presets = {
    'This month': getMonthRange(today),
    'Last month': getMonthRange(today, -1),
    'This year': getYearRange(today),
    'Last year': getYearRange(today, -1),
  };

  function handleSelect({ firstDate, lastDate }) {
    onClose();
    onSelect({ firstDate, lastDate });
  }

  return (
    <FormSheet title="Dates" form={form} submitLabel="Show report" onSubmit={handleSelect} onClose={onClose}>
      {chunk(Object.entries(presets), 2).map((rowPresets, index) => (
        <Row key={index} isEven>
          {rowPresets.map(([label, range]) => (
            <ChipButton key={label} label={label} onPress={() => handleSelect(range)} />
          ))}
        </Row>
      ))}
      <DateField form={form} name="firstDate" label="From" />
      <DateField form={form} name="lastDate" label="Through" />
    </FormSheet>
  );
}
