import { readLink } from '@cradlenote/core/links.js';
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext.js';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { useLog } from '../hooks/useLog.js';
import { changeSettings } from '../store/settings.js';
import { showDate } from '../store/view.js';

/** Follows the links of widgets and notifications: first to their baby, then to their screen. */
export const useLinks = (navigation) => {
  const dispatch = useDispatch();
  const { links } = useServices();
  const shownId = useShownBaby()?.id;
  const babies = useLog('babies', shownId ? undefined : null);
  const [link, setLink] = useState(null);
  const followed = useRef(null);

  useEffect(() => {
    const receive = (url) => url && setLink(readLink(url));
    links.initialUrl().then(receive);
    return links.subscribe(receive);
  }, [links]);

  useEffect(() => {
    if (!link || link === followed.current || !navigation || !babies) return;
    const isAtRoot = () => navigation.getRootState().routes.length === 1;
    if (!isAtRoot()) {
      // A form with unsaved changes can block this pop. The link is retried once it has closed.
      navigation.dispatch(StackActions.popToTop());
      return navigation.addListener('state', () => isAtRoot() && setLink({ ...link }));
    }
    const { babyId = shownId, tab, type } = link;
    if (babyId !== shownId && babies.some(({ id }) => id === babyId)) {
      dispatch(changeSettings({ babyId }));
      return;
    }
    followed.current = link;
    // A link to a baby that has left this phone must not log for another.
    if (babyId !== shownId) return;
    dispatch(showDate(null));
    navigation.navigate('Tabs', { screen: tab }, { pop: true });
    if (type) navigation.dispatch(StackActions.push('Entry', { type }));
  }, [dispatch, link, navigation, babies, shownId]);
};
