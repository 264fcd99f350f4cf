import { useSheets } from '../../hooks/useSheets';
import { formatCount } from '../../lib/text/commonText';
import { Card, Hint, ListRow, OptionList, OptionSheet, Sheet, ValueRow } from '../ui';

const NO_HEADER_OPTION = { value: 0, label: 'No header row', detail: 'The data starts at once' };

/** The sheet and the header row that a file is read from, and the rows that were skipped. `onChange` gets the new choice. */
export function ImportLayout({ preview, onChange }) {
  const { sheetNames, sheetIndex, headerRowNumber, firstRows, skippedRows, skippedRowCount } = preview;
  const { openSheet, isOpen, closeSheet } = useSheets();
  const headerOptions = [
    NO_HEADER_OPTION,
    ...firstRows.map(({ rowNumber, text }) => ({ value: rowNumber, label: `Row ${rowNumber}`, detail: text })),
  ];
  const headerProps = {
    options: headerOptions,
    value: headerRowNumber,
    onSelect: (rowNumber) => onChange({ headerRowNumber: rowNumber }),
  };

  return (
    <>
      <Card isList>
        <ValueRow label="File" value={preview.source.fileName} />
        {sheetNames.length > 1 && (
          <ValueRow label="Sheet" value={sheetNames[sheetIndex]} onPress={() => openSheet('sheet')} />
        )}
        {headerRowNumber !== null && (
          <ValueRow
            label="Header"
            value={headerRowNumber ? `Row ${headerRowNumber}` : 'None'}
            onPress={() => openSheet('header')}
          />
        )}
        {skippedRowCount > 0 && (
          <ValueRow label="Skipped" value={formatCount(skippedRowCount, 'row')} onPress={() => openSheet('skipped')} />
        )}
      </Card>
      {headerRowNumber === null && firstRows.length > 0 && <OptionList {...headerProps} />}
      {isOpen('header') && (
        <OptionSheet
          title="Header row"
          subtitle="The row that names the columns"
          {...headerProps}
          onClose={closeSheet}
        />
      )}
      {isOpen('sheet') && (
        <OptionSheet
          title="Sheet"
          options={sheetNames.map((name, index) => ({ value: index, label: name }))}
          value={sheetIndex}
          onSelect={(index) => onChange({ sheetIndex: index, headerRowNumber: null })}
          onClose={closeSheet}
        />
      )}
      {isOpen('skipped') && (
        <Sheet title="Skipped rows" subtitle="Titles, totals and page numbers" onClose={closeSheet}>
          <Card isList>
            {skippedRows.map(({ rowNumber, text }) => (
              <ListRow key={rowNumber} title={`Row ${rowNumber}`} detail={text} />
            ))}
          </Card>
          {skippedRowCount > skippedRows.length && (
            <Hint isCentered>And {skippedRowCount - skippedRows.length} more.</Hint>
          )}
        </Sheet>
      )}
    </>
  );
}
