import type * as onPhone from './otherTabs';

export const onStoredElsewhere: typeof onPhone.onStoredElsewhere = (key, listener) => {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
};

export const shareWithOtherTabs: typeof onPhone.shareWithOtherTabs = (topic, listener) => {
  const channel = new BroadcastChannel(topic);
  channel.onmessage = ({ data }) => listener(data);
  return (news) => channel.postMessage(news);
};
