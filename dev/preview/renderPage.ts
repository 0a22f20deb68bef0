import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

export function renderPage(element: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(container).render(element);
}
