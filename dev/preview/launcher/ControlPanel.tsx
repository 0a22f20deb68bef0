import type { ReactElement, ReactNode } from 'react';

type Props = { title: string; children: ReactNode };

export default function ControlPanel({ title, children }: Props): ReactElement {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
