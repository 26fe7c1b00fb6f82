import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColours } from '../context/ThemeContext.js';

/** The pastel gradient behind every screen, with its content clear of the status bar. */
const Wash = ({ children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={useColours().wash}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </LinearGradient>
  );
};

export default Wash;
