import { LIMITS } from '@ramplight/domain';
import { omit, pick } from 'es-toolkit';
import { ApiError } from './api/ApiError';
import { previewImport } from './api/imports';

/** Previews `source`, { fileName, contentBase64, … }. A missing name column is a result, because the user can choose one. */
export async function previewSource(client, source) {
  try {
    // A preview imports nothing, so one whose reply was lost need not be found again.
    const preview = await previewImport(omit(client, ['requestIds']), source);
    return { ...preview, source: { ...source, importJobId: preview.importJobId } };
  } catch (error) {
    if (error.code !== 'name_column_missing') {
      throw error;
    }
    return {
      ...pick(error.details, ['columns', 'columnMapping']),
      source,
      rows: [],
      dateQuestions: [],
      mappingError: error,
    };
  }
}

/** Lets the user pick a file and previews it. Returns null when the picker is dismissed. */
export async function pickAndPreviewFile(client) {
  const file = await client.device.files.pickFile();
  if (!file) {
    return null;
  }
  if (file.size > LIMITS.importFileBytes) {
    throw new ApiError('file_too_large');
  }
  return previewSource(client, {
    fileName: file.name.slice(0, LIMITS.nameLength),
    contentBase64: await file.readBase64(),
    dateOrders: {},
  });
}

/** Opens the share sheet with a CSV file, { fileName, text }. */
export function shareFile(client, file) {
  return client.device.files.shareCsv(file);
}
