import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDeviceStorage } from '../helpers/storage/index.js';
import { createBilling } from '../test/standIns/createBilling.js';
import { createLoopback } from '../test/standIns/createLoopback.js';
import { withFaults } from '../test/standIns/faultyStores.js';

let isDiskFull = false;

/** The device's real storage. The controls use it, so they work while the app's saves fail. */
export const deviceStorage = createDeviceStorage(AsyncStorage);
export const appStorage = createDeviceStorage(withFaults(AsyncStorage, () => isDiskFull));
export const billing = createBilling({ account: AsyncStorage });
export const loopback = createLoopback();

export const FAIR_CONDITIONS = { saves: 'work', watch: 'in range', store: 'buys' };

export const SET_CONDITION = {
	saves(value) {
		isDiskFull = value === 'fail';
	},
	watch: (value) => loopback.setInRange(value === 'in range'),
	store(value) {
		billing.outcome = value;
	},
};
