import type { Flap } from '@/domain/status';
import { capitalized, formatList } from './format';
import { i18n } from './i18n';

const DOOR_COUNT = 4;

export function flapSentence(open: readonly Flap[]): string {
  if (open.length === 0) return i18n.t('flaps.allClosed');
  const lids = open.filter((flap) => !flap.startsWith('door'));
  const named = open.length - lids.length === DOOR_COUNT ? [...lids, 'allDoors' as const] : open;
  const list = formatList(named.map((flap) => i18n.t(`flaps.${flap}`)));
  // In Spanish the adjective agrees in gender with what is open.
  const context = lids.length === 0 ? 'door' : undefined;
  return capitalized(i18n.t('flaps.open', { list, count: open.length, context }));
}
