import { useId } from 'react';

/** Returns a unique id without the punctuation that `url(#id)` rejects. */
export function useSvgId(): string {
  return `displayList${useId().replace(/\W/g, '')}`;
}
