import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectTokenBook } from '@/store/selectors';
import { vanishedDismissed } from '@/store/slices/tokenBooks';
import { formatList, tokenName } from '@/utils/format';
import { Banner } from '../shared/Banner';

export function VanishedBanner({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const vanished = useAppSelector((state) => selectTokenBook(state, vehicleId).vanished);
  if (vanished.length === 0) return null;
  const names = formatList(vanished.map(tokenName));
  return (
    <Banner
      tone="blue"
      icon="information-circle"
      text={t('tokens.vanished', { names, count: vanished.length })}
      action={{ text: t('common.dismiss'), onPress: () => dispatch(vanishedDismissed(vehicleId)) }}
    />
  );
}
