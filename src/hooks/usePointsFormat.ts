import { AMOUNT_MASK } from '@duemap/contracts';
import { useFormat, useSetting } from './useStores';

/** Returns a function that formats reward points, which Privacy Mode masks like money. */
export function usePointsFormat(): (points: number) => string {
  const format = useFormat();
  const privacyMode = useSetting('privacyMode');
  return (points) => (privacyMode ? AMOUNT_MASK : format.number(points));
}
