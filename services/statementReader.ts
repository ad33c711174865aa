/** The reader's libraries are evaluated only once a statement is read. */
export const loadStatementReader = async (): Promise<
  typeof import('@/domain/statement/read/readStatement')
> =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@/domain/statement/read/readStatement');
