import type { Category } from '../../records/schemas';
import type { ProgressListener } from '../../scheduling';
import type { Services } from '../../services';
import { buildImportRows, type ImportRow, type OmittedRow, type RowServices } from './buildImportRows';
import { type CategoryOptions, matchFileCategories } from './importCategories';
import { listSuggestions, type Suggestion } from './listSuggestions';
import type { StatementSection } from './readStatement';

export type PreviewServices = RowServices & Pick<Services, 'statements'>;

export interface ImportRequest extends CategoryOptions {
  fileName: string;
  sections: readonly StatementSection[];
}

export interface ImportPreview {
  request: ImportRequest;
  /** The ledger's revision when the preview was begun. */
  revision: number;
  newRows: ImportRow[];
  omittedRows: OmittedRow[];
  suggestions: Suggestion[];
  /** The categories that the file names and the ledger lacks. */
  unknownCategories: Category[];
}

/** Compares a statement's rows with the ledger, and changes nothing. */
export async function previewImport(
  services: PreviewServices,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { sections } = request;
  const { revision } = services.ledger.getState();
  const importIds = await services.statements.listImportIds();
  const includedRows = sections.flatMap(({ accountId, rows }) => (accountId ? rows : []));
  const categories = matchFileCategories(services, includedRows, request);
  const rows = await buildImportRows(services, { sections, categories, importIds }, onProgress);
  return {
    request,
    revision,
    newRows: rows.newRows,
    omittedRows: rows.omittedRows,
    suggestions: await listSuggestions(services, rows, importIds),
    unknownCategories: rows.newRows.length > 0 ? categories.unknownCategories : [],
  };
}
