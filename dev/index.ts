import 'expo';
import { Platform } from 'react-native';

// Each set-up imports modules that the other platform cannot evaluate.
if (Platform.OS === 'web') require('./preview/startPreview');
else require('./startOnPhone');
