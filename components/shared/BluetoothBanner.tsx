import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/hooks/useAppStore';
import { Banner } from './Banner';

export function BluetoothBanner(): ReactElement | null {
  const { t } = useTranslation();
  const fault = useAppSelector((state) => state.device.radioFault);
  return fault && <Banner tone="navy" icon="bluetooth" text={t(`faults.${fault}`)} />;
}
