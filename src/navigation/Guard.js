import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch, useSelector } from 'react-redux';
import Mishap from '../components/Mishap.js';
import { useShownBaby } from '../context/ShownBabyContext.js';
import { readAgain } from '../store/log.js';
import { selectUser } from '../store/session.js';

/**
 * Keeps a screen's crash to that screen, and starts it afresh for another baby. A screen that is
 * sliding away after its user or baby has gone is not drawn.
 */
const Guard = ({ needs, children }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const present = { nothing: true, user: useSelector(selectUser), baby: useShownBaby() };
  if (!present[needs]) return null;

  const drawMishap = ({ resetErrorBoundary }) => (
    <Mishap
      text="This screen ran into a problem. Your log is safe."
      onRetry={resetErrorBoundary}
      onBack={navigation.canGoBack() && navigation.goBack}
    />
  );
  return (
    <ErrorBoundary
      key={present[needs].id}
      fallbackRender={drawMishap}
      onReset={() => dispatch(readAgain())}
    >
      {children}
    </ErrorBoundary>
  );
};

export default Guard;
