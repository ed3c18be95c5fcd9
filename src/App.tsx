import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/Toast';
import { themes } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createAppServices, startAppServices } from '@/services/appServices';
import type { DeviceServices } from '@/services/device/types';

// RootNavigator hides the splash screen when the first screen is ready.
void preventAutoHideAsync();

export function App({ device }: { device: DeviceServices }) {
  const [services] = useState(() => createAppServices(device));
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  useEffect(() => startAppServices(services), [services]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={theme.paper}>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <StatusBar style="auto" />
              <RootNavigator theme={theme.navigation} />
              <ToastHost />
            </QueryClientProvider>
          </ServicesContext>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
