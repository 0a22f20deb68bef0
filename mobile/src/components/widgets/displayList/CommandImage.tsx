import type { ReactElement } from 'react';
import { ClipPath, Defs, G, Image, Rect } from 'react-native-svg';
import type { ImageCommand } from '../../../domain/displayList';
import { useSvgId } from './useSvgId';

type Props = {
  command: ImageCommand;
  getPhotoUri?: (fileName: string) => string | null | undefined;
};

export default function CommandImage({ command, getPhotoUri }: Props): ReactElement | null {
  const clipId = useSvgId();
  const { source, x, y, width, height, cornerRadius, opacity } = command;
  const bounds = { x, y, width, height };
  const uri =
    source.kind === 'png'
      ? `data:image/png;base64,${source.base64}`
      : getPhotoUri?.(source.fileName);
  if (!uri) {
    return null;
  }
  const image = (
    <Image {...bounds} href={{ uri }} opacity={opacity} preserveAspectRatio="xMidYMid slice" />
  );
  if (cornerRadius === 0) {
    return image;
  }
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...bounds} rx={cornerRadius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{image}</G>
    </>
  );
}
