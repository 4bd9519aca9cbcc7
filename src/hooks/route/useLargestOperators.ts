import { useOperators } from '../data/useOperators';

const OPERATOR_COUNT = 8;

/** The names of the operators with the most stations. Empty until the server has responded. */
export function useLargestOperators(): string[] {
  const { data = [] } = useOperators();
  return [...data]
    .sort((a, b) => b.stationCount - a.stationCount)
    .slice(0, OPERATOR_COUNT)
    .map(({ operator }) => operator);
}
