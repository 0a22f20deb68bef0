import { useMemo, type ReactElement } from 'react';
import DisplayListView from '../../../mobile/src/components/widgets/DisplayListView';
import type { DisplayList } from '../../../mobile/src/domain/displayList';
import type { PhotoPicker } from '../../../mobile/src/platform/PhotoPicker';

type Props = { displayList: DisplayList; photoPicker: PhotoPicker };

/** Like the Kotlin renderer, paints again only for a new list or at one of its visibility times. */
export default function PaintedDisplayList({ displayList, photoPicker }: Props): ReactElement {
  const now = Date.now();
  const pastVisibilityTimes = [...displayList.commands, ...displayList.accessibilityLabels]
    .flatMap(({ visibleFrom = 0, visibleUntil = 0 }) => [visibleFrom, visibleUntil])
    .filter(time => time <= now);
  const paintTime = Math.max(0, ...pastVisibilityTimes);
  return useMemo(
    () => (
      <DisplayListView
        displayList={displayList}
        now={paintTime}
        getPhotoUri={fileName => photoPicker.getPhotoUri(fileName)}
      />
    ),
    [displayList, paintTime, photoPicker],
  );
}
