import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { createRoot } from 'react-dom/client';

import { PhonePage } from './PhonePage';
import { createSimulator, type Simulator } from './simulator';
import { Workbench } from './Workbench';

declare global {
  var simulator: Simulator;
}

const root = createRoot(document.getElementById('root') as HTMLElement);

// The Android build embeds these fonts.
const fontsLoaded = loadAsync({
  ...Ionicons.font,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
});

if (new URLSearchParams(location.search).get('view') === 'phone') {
  const simulator = createSimulator();
  globalThis.simulator = simulator;
  void fontsLoaded.then(() => root.render(<PhonePage sessions={simulator.sessions} />));
} else {
  root.render(<Workbench />);
}
