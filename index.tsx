import 'react-native-gesture-handler';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { nativeServices } from '@/services/native';

registerRootComponent(() => <AppRoot services={nativeServices} />);
