import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { shallowEqual } from 'react-redux';
import { selectHasHealthProblem } from '../../store/background/healthChecks';
import {
  selectBackgroundStatus,
  type BackgroundStatus,
} from '../../store/background/selectBackgroundStatus';
import type { ColorToken } from '../../theme';
import { useAppSelector } from '../hooks/storeHooks';
import { useNow } from '../hooks/useNow';

type StatusAppearance = { icon: LucideIcon; color: ColorToken };

const WARNING_APPEARANCE: StatusAppearance = { icon: ShieldAlert, color: 'statusWarning' };

const STATUS_APPEARANCES: Record<BackgroundStatus['kind'], StatusAppearance> = {
  idle: { icon: Clock, color: 'textSecondary' },
  pending: { icon: Clock, color: 'textSecondary' },
  checked: { icon: ShieldCheck, color: 'positive' },
  paused: { icon: Moon, color: 'textSecondary' },
  failing: { icon: CloudOff, color: 'statusWarning' },
  missed: WARNING_APPEARANCE,
};

export function useBackgroundStatus(): StatusAppearance & {
  status: BackgroundStatus;
  now: number;
} {
  const now = useNow();
  const status = useAppSelector(state => selectBackgroundStatus(state, now), shallowEqual);
  // The open app's own checks succeed even while a system setting blocks alerts.
  const isBlocked = useAppSelector(selectHasHealthProblem) && status.kind === 'checked';
  return { ...(isBlocked ? WARNING_APPEARANCE : STATUS_APPEARANCES[status.kind]), status, now };
}
