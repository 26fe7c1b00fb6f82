import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/context/ServicesContext.js';
import Launch from './src/navigation/Launch.js';

/** An entry point hands in the device's `services`, and the `store` that it made from them. */
const App = ({ services, store }) => (
  <ServicesContext value={services}>
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider preload={false}>
            <Launch />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  </ServicesContext>
);

export default App;
