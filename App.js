import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './src/hooks/useServices';
import Gate from './src/navigation/Gate';
import { createStore } from './src/store/createStore';
import { palette, paperLook } from './src/theme';

/** The entry file hands in the `services`, and any `children` to draw above the app. */
export default function App({ services, children }) {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <Provider store={store}>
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
