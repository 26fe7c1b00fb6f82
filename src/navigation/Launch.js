import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';
import Brand from '../components/Brand.js';
import { Column } from '../components/Layout.js';
import Mishap from '../components/Mishap.js';
import Wash from '../components/Wash.js';
import { ConfirmProvider } from '../context/ConfirmContext.js';
import { useServices } from '../context/ServicesContext.js';
import { ShownBabyContext } from '../context/ShownBabyContext.js';
import { ThemeProvider } from '../context/ThemeContext.js';
import { useLog } from '../hooks/useLog.js';
import { readAgain } from '../store/log.js';
import { openApp } from '../store/session.js';
import RootNavigator from './RootNavigator.js';

const FONT_FILES = { Nunito_500Medium, Nunito_700Bold, ...MaterialCommunityIcons.font };

const OpenLog = () => {
  const { phase, user } = useSelector((state) => state.session);
  const chosenId = useSelector((state) => state.settings.babyId);
  const babies = useLog('babies', user ? undefined : null);
  // Until the server has been asked, no babies here does not mean that the account has none.
  const isAsking = useSelector((state) => babies?.length === 0 && !state.outbox.hasTried);

  if (phase === 'failed') throw new Error('The log did not open');
  if (user && (!babies || isAsking)) {
    return (
      <Wash>
        <Column grow centred>
          {isAsking && <Brand line="Fetching your log…" />}
        </Column>
      </Wash>
    );
  }
  return (
    <ShownBabyContext value={babies?.find(({ id }) => id === chosenId) ?? babies?.[0] ?? null}>
      <RootNavigator />
    </ShownBabyContext>
  );
};

const CannotOpen = ({ resetErrorBoundary }) => {
  const dispatch = useDispatch();
  const handleRetry = async () => {
    await dispatch(openApp());
    dispatch(readAgain());
    resetErrorBoundary();
  };
  return (
    <Mishap
      text="Cradlenote couldn't open your log. Check this phone's free space."
      onRetry={handleRetry}
    />
  );
};

/** Holds the splash screen until the fonts, the theme and the log are ready. */
const Launch = () => {
  const { splash } = useServices();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isOpening = useSelector((state) => state.session.phase === 'opening');
  const isReady = !isOpening && (hasFonts || Boolean(fontError));

  useEffect(() => {
    if (isReady) splash.hide();
  }, [isReady, splash]);

  return (
    isReady && (
      <ThemeProvider>
        <ConfirmProvider>
          <ErrorBoundary FallbackComponent={CannotOpen}>
            <OpenLog />
          </ErrorBoundary>
        </ConfirmProvider>
      </ThemeProvider>
    )
  );
};

export default Launch;
