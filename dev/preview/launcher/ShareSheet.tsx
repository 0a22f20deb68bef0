import type { ReactElement } from 'react';
import type { SharedItem } from '../host/PreviewHost';
import ControlPanel from './ControlPanel';

type Props = { items: SharedItem[] };

export default function ShareSheet({ items }: Props): ReactElement {
  return (
    <ControlPanel title="Share sheet">
      {items.length === 0 && <p>Nothing shared yet</p>}
      {items.map(({ name, url }, index) => (
        <a key={index} href={url} download={name}>
          {url.startsWith('data:image/') ? <img src={url} alt={name} /> : name}
        </a>
      ))}
    </ControlPanel>
  );
}
