import { weakMapMemoize } from '@reduxjs/toolkit';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import Gate from './src/navigation/Gate';
import { createStore } from './src/store/createStore';
import { palette, paperLook } from './src/theme';

// Android remounts the root component when it recreates the activity, while thunks of the previous
// mount may still be running. Two stores on one database would overwrite each other's writes.
const getStore = weakMapMemoize(createStore);

/** The entry file hands in the `services`, and any `children` to draw above the app. */
export default function App({ services, children }) {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <Provider store={getStore(services)}>
          <ServicesContext value={services}>
            <ThemeProvider theme={useTheme(paperLook)}>
              <StatusBar style="dark" />
              <Gate />
              {children}
            </ThemeProvider>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.page },
});
