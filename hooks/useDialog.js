import { useContext } from 'react';
import { DialogContext } from '../context/contexts.js';

/** `{ open, close, confirm, notify }`. One dialog shows at a time. */
export default function useDialog() {
	return useContext(DialogContext);
}
