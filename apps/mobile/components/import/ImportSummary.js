import { formatCount, joinParts } from '../../lib/text/commonText';
import { describeOmittedRows, formatImportCount } from '../../lib/text/importText';
import { Card, Hint, IconTile, ListRow, Notice, TextButton } from '../ui';

/** The file of a preview, with what was left out of it or changed in it. `earlierCount` rows have been imported as earlier parts. */
export function ImportSummary({ preview, rows, earlierCount, onEditColumns }) {
  const matchedCount = new Set(Object.values(preview.columnMapping)).size;
  const omittedText = describeOmittedRows(preview.omittedCounts);
  const roundedCount = rows.filter(({ fileInterval }) => fileInterval).length;

  return (
    <>
      <Card isList>
        <ListRow
          leading={<IconTile icon="file-delimited-outline" />}
          title={preview.source.fileName}
          detail={joinParts(
            formatCount(preview.rows.length, 'row'),
            preview.skippedRowCount > 0 && `${preview.skippedRowCount} skipped`,
            `${matchedCount} of ${preview.columns.length} columns`,
          )}
          trailing={<TextButton label="Columns" onPress={onEditColumns} />}
        >
          {omittedText !== '' && <Hint>Left out: {omittedText}</Hint>}
        </ListRow>
      </Card>
      {earlierCount > 0 && (
        <Notice tone="success" title={`${formatImportCount(earlierCount, preview.kind)} imported so far`} />
      )}
      {roundedCount > 0 && (
        <Notice
          tone="neutral"
          icon="clock-outline"
          title={`${formatCount(roundedCount, 'booking is', 'bookings are')} rounded to the half hour`}
          detail="Each row also shows its times in the file."
        />
      )}
    </>
  );
}
