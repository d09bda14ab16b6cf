import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import {useAppStartup} from './src/hooks/useAppStartup';
import RootNavigator from './src/navigation/RootNavigator';
import QueryScope from './src/offline/QueryScope';
import {ServicesContext} from './src/services/ServicesContext';
import ThemeProvider from './src/styles/ThemeProvider';

function AppContent({services}) {
  const isReady = useAppStartup(services);
  if (!isReady) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryScope>
        <RootNavigator />
      </QueryScope>
    </ServicesContext>
  );
}

/** @param {{services: import('./src/services/ServicesContext').Services}} props */
export default function App({services}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>
            <AppContent services={services} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
