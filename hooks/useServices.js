import { useContext } from 'react';
import { ServicesContext } from '../context/contexts.js';

/** `{ store, shop, watchTransport }` */
export default function useServices() {
	return useContext(ServicesContext);
}
