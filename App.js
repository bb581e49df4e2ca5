import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmHost from './src/components/ConfirmHost';
import ToastHost from './src/components/ToastHost';
import AppNavigator from './src/navigation/AppNavigator';
import StoreProvider from './src/redux/StoreProvider';

const App = () => (
  <SafeAreaProvider>
    <StatusBar barStyle='dark-content' />
    <StoreProvider>
      <AppNavigator />
      <ConfirmHost />
      <ToastHost />
    </StoreProvider>
  </SafeAreaProvider>
);

export default App;
