import type { loadStatementReader as onPhones } from './statementReader';

// A file of its own, as the page would otherwise fetch these libraries at every launch.
export const loadStatementReader: typeof onPhones = () =>
  import('@/domain/statement/read/readStatement');
