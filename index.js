import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { createDeviceStorage } from './helpers/storage/index.js';

const storage = createDeviceStorage(AsyncStorage);

registerRootComponent(() => <App storage={storage} />);
