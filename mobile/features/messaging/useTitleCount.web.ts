import { useEffect } from 'react';

/** Puts "(3) " before the browser tab's title, whichever screen names it. */
export function useTitleCount(count: number): void {
  useEffect(() => {
    if (count === 0) return undefined;
    const prefix = `(${count}) `;
    const show = (): void => {
      if (!document.title.startsWith(prefix)) document.title = prefix + document.title;
    };
    const observer = new MutationObserver(show);
    observer.observe(document.querySelector('title') ?? document.head, { childList: true });
    show();
    return () => {
      observer.disconnect();
      document.title = document.title.replace(prefix, '');
    };
  }, [count]);
}
