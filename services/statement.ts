import { MAX_STATEMENT_BYTES, type Credit, type StatementFailure } from '@/domain/statement/credit';
import { fail, type Failure } from '@/types/result';
import type { PickedFile } from './files';
import { loadStatementReader } from './statementReader';

export type ReadFailure = StatementFailure | Failure<'unreadable'>;

/** The credits in a file. Nothing of the file is kept, and no error is logged: it could quote a row. */
export async function creditsIn(
  file: PickedFile,
): Promise<{ ok: true; value: Credit[] } | ReadFailure> {
  try {
    if (file.size > MAX_STATEMENT_BYTES) return fail('tooLarge');
    const [bytes, { readStatement }] = await Promise.all([file.bytes(), loadStatementReader()]);
    return readStatement(bytes);
  } catch {
    return fail('unreadable');
  } finally {
    file.release();
  }
}
