import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';

export const BACKUP_SECTIONS = [
  { name: 'holdings', icon: Wallet },
  { name: 'snapshots', icon: ChartLine },
  { name: 'alerts', icon: Bell },
  { name: 'watchlist', icon: Star },
  { name: 'settings', icon: Settings },
] as const;
