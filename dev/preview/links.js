const EVENT = 'deep-link';

/** A launch from a link is `?link=cradlenote://…`. A later link is an event on the window. */
export const createLinks = () => {
  const initialUrl = new URLSearchParams(location.search).get('link');
  // A reload is a launch from the icon, so the link must not stay in the address.
  if (initialUrl) history.replaceState(null, '', '/');
  return {
    initialUrl: async () => initialUrl,
    subscribe: (listener) => {
      const onLink = ({ detail }) => listener(detail);
      window.addEventListener(EVENT, onLink);
      return () => window.removeEventListener(EVENT, onLink);
    },
    open: (url) => window.dispatchEvent(new CustomEvent(EVENT, { detail: url })),
  };
};
