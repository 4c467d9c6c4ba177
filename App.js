import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import HeaderBar from './components/HeaderBar';
import PageCard from './components/PageCard';
import { AppContext } from './hooks/useApp';
import useLinks from './hooks/useLinks';
import useStartup from './hooks/useStartup';
import EditorPage from './pages/EditorPage';
import KeyboardHelpPage from './pages/KeyboardHelpPage';
import KeyboardSettingsPage from './pages/KeyboardSettingsPage';
import KeyboardSetupPage from './pages/KeyboardSetupPage';
import NotesPage from './pages/NotesPage';
import PrintPage from './pages/PrintPage';
import SettingsPage from './pages/SettingsPage';
import useTextFont from './surface/useTextFont';
import { colors } from './theme';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  // Detaching a covered editor would destroy its web view, with its history, caret and scroll.
  detachPreviousScreen: false,
  // Animating to or from a screen that holds a web view has crashed Android.
  animation: 'none',
  cardStyle: { flex: 1, backgroundColor: colors.screen },
};

const renderPage = ({ options: { title }, children }) => (
  <PageCard>
    {title && <HeaderBar title={title} />}
    {children}
  </PageCard>
);

const page = (name, component, title) => (
  <Stack.Screen name={name} component={component} options={{ title }} />
);

const App = ({ services }) => {
  const app = useStartup(services);
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useLinks(services, isReady && navigation);

  // A font that fails to load must not keep the user from their notes.
  const fonts = [
    useTextFont(),
    useFonts({ Montserrat_500Medium, Montserrat_700Bold, ...Ionicons.font }),
  ];
  if (!fonts.every(([isLoaded, error]) => isLoaded || error)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <SafeAreaView role="main" edges={['left', 'right']} style={styles.root}>
          <AppContext value={app}>
            <ErrorBoundary onError={app.store.finishEdits}>
              <NavigationContainer
                ref={navigation}
                documentTitle={{ enabled: false }}
                onReady={() => setIsReady(true)}
              >
                <Stack.Navigator screenLayout={renderPage} screenOptions={SCREEN_OPTIONS}>
                  {page('Notes', NotesPage)}
                  {page('Editor', EditorPage)}
                  {page('Print', PrintPage, 'Print preview')}
                  {page('Settings', SettingsPage, 'Settings')}
                  {page('KeyboardSetup', KeyboardSetupPage, 'Keyboard setup')}
                  {page('KeyboardSettings', KeyboardSettingsPage, 'Keyboard settings')}
                  {page('KeyboardHelp', KeyboardHelpPage, 'Keyboard help')}
                </Stack.Navigator>
              </NavigationContainer>
            </ErrorBoundary>
          </AppContext>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});

export default App;
