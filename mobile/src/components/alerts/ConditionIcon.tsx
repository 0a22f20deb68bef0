import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import type { AlertCondition } from '../../domain/alerts/priceAlert';
import { sizes } from '../../theme';
import ThemedIcon from '../common/ThemedIcon';

export const CONDITION_COLORS = { above: 'positive', below: 'negative' } as const;

type Props = { condition: AlertCondition; isMuted?: boolean };

export default function ConditionIcon({ condition, isMuted = false }: Props): ReactElement {
  return (
    <ThemedIcon
      icon={condition === 'above' ? ArrowUpRight : ArrowDownRight}
      color={isMuted ? 'textTertiary' : CONDITION_COLORS[condition]}
      size={sizes.iconSmall}
    />
  );
}
