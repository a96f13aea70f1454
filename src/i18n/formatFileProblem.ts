import type { FileProblem, RowProblem } from '@/domain/fileProblem';
import { i18n } from './i18n';

const MAX_QUOTED_LENGTH = 60;

export function formatRowProblem({ kind, line, column, value }: RowProblem): string {
  return i18n.t(`rowProblem.${kind}`, { line, column, value: value.slice(0, MAX_QUOTED_LENGTH) });
}

export function formatFileProblem(problem: FileProblem): string {
  // Each message uses only its own problem's values, but the key's type asks for all of them.
  const values = { limitMb: 0, line: 0, column: '', value: '', path: '', ...problem };
  const firstProblem = 'firstProblem' in problem ? formatRowProblem(problem.firstProblem) : '';
  return i18n.t(`fileProblem.${problem.kind}`, { ...values, firstProblem });
}
