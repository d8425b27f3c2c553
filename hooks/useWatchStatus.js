import { useEffect, useState } from 'react';
import useServices from './useServices.js';

/** 'unpaired', 'connected' or 'unreachable' */
export default function useWatchStatus() {
	const { watchTransport } = useServices();
	const [isReachable, setReachable] = useState(false);

	useEffect(() => watchTransport?.onReachability(setReachable), [watchTransport]);

	if (!watchTransport) return 'unpaired';
	return isReachable ? 'connected' : 'unreachable';
}
