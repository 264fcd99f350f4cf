import { LIMITS } from '@ramplight/domain';
import { omit } from 'es-toolkit';
import { ApiError } from './api/ApiError';
import { previewImport } from './api/imports';

const EMPTY_PREVIEW = { rows: [], columns: [], columnMapping: {}, dateQuestions: [] };

/**
 * Previews `source`, { kind, fileName, contentBase64, … }. An error that another sheet, header row or column could
 * resolve is a result with `layoutError`, because the user can choose one.
 */
export async function previewSource(client, source) {
  try {
    // A preview imports nothing, so one whose reply was lost need not be found again.
    const preview = await previewImport(omit(client, ['requestIds']), source);
    return { ...preview, source: { ...source, importJobId: preview.importJobId } };
  } catch (error) {
    const { firstRows = [], sheetNames = [] } = error.details ?? {};
    if (firstRows.length === 0 && sheetNames.length < 2) {
      throw error;
    }
    return { ...EMPTY_PREVIEW, ...error.details, kind: source.kind, source, layoutError: error };
  }
}

/** Lets the user pick a file and previews it. Returns null when the picker is dismissed. */
export async function pickAndPreviewFile(client, { kind }) {
  const file = await client.device.files.pickFile();
  if (!file) {
    return null;
  }
  if (file.size > LIMITS.importFileBytes) {
    throw new ApiError('file_too_large');
  }
  return previewSource(client, {
    kind,
    fileName: file.name.slice(0, LIMITS.nameLength),
    contentBase64: await file.readBase64(),
    dateOrders: {},
  });
}

/** Opens the share sheet with a CSV file, { fileName, text }. */
export function shareFile(client, file) {
  return client.device.files.shareCsv(file);
}
