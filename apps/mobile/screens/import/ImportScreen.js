import { useState } from 'react';
import { ImportResult } from '../../components/import/ImportResult';
import { ImportReview } from '../../components/import/ImportReview';
import { ImportStart } from '../../components/import/ImportStart';

/** Pick a file, check its columns, fix its rows, confirm. Nothing is saved before the last step. */
export function ImportScreen({ route }) {
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);

  if (!preview) {
    return <ImportStart initialKind={route.params?.kind ?? 'people'} onPreview={setPreview} />;
  }
  const title = `Import ${preview.kind}`;
  if (result) {
    return <ImportResult title={title} kind={preview.kind} {...result} />;
  }
  // Row numbers, and with them the user's fixes, belong to one sheet.
  return (
    <ImportReview
      key={preview.sheetIndex}
      title={title}
      preview={preview}
      onPreview={setPreview}
      onComplete={setResult}
    />
  );
}
