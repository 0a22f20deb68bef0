import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { findCoinLogo } from '../../config/coins';
import { sizes } from '../../theme';
import LetterBadge from '../common/LetterBadge';

type Props = { coin: string; size?: number };

export default function CoinLogo({ coin, size = sizes.coinLogo }: Props): ReactElement {
  const logo = findCoinLogo(coin);
  if (!logo) {
    return <LetterBadge name={coin} size={size} />;
  }
  return (
    <Image
      aria-hidden
      fadeDuration={0}
      source={{ uri: `data:image/png;base64,${logo}` }}
      style={{ width: size, height: size }}
    />
  );
}
