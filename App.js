import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppNavigator from './src/navigation/AppNavigator';
import StoreProvider from './src/redux/StoreProvider';

const App = () => (
  <SafeAreaProvider>
    <StatusBar barStyle='dark-content' />
    <StoreProvider>
      <AppNavigator />
    </StoreProvider>
  </SafeAreaProvider>
);

export default App;
