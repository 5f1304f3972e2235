import Feather from '@expo/vector-icons/Feather';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { useWindowDimensions } from 'react-native';

import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { createWatchServices } from './src/nativeServices';
import { WatchApp } from './src/WatchApp';

const services = createWatchServices();

function Root() {
  const { width, height } = useWindowDimensions();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  if (!areFontsLoaded && !fontError) return null;
  return <WatchApp services={services} diameter={Math.min(width, height)} />;
}

registerRootComponent(Root);
