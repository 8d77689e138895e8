import type { onStoredElsewhere as onPhone } from './otherTabs';

export const onStoredElsewhere: typeof onPhone = (key, listener) => {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
};
