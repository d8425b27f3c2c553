import { useKeepAwake } from 'expo-keep-awake';

/** Holds the screen awake while it is mounted. */
export default function KeepAwake() {
	// Releasing a lock that the system never granted would throw.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}
