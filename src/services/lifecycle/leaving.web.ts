import type * as phone from './leaving';

/** A browser also asks before the page is closed or reloaded. */
export const onLeavingApp: typeof phone.onLeavingApp = (keep) => {
  const listening = new AbortController();
  const ask = (event: Event) => {
    keep();
    event.preventDefault();
  };
  document.addEventListener('visibilitychange', () => document.hidden && keep(), listening);
  window.addEventListener('beforeunload', ask, listening);
  return () => listening.abort();
};
